import {
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 4 * 1024;

/** Lines with a byte above 0x7F, or with the NUL of a UTF-16 code unit. */
const NON_ASCII_LINES = /^(?=.*(?:[\x80-\xff]|\0[^\0])).*[\r\n]?/gm;
const TRUNCATED_CHARACTER = /(?:[\xc0-\xff]|[\xe0-\xff][\x80-\xbf])$/;

/** Repeats the non-ASCII lines: chardet needs 4 complete multi-byte characters to prefer UTF-8 to Latin-1. */
function buildSample(bytes: Uint8Array): Uint8Array {
  const lines = isomorphicDecode(bytes).match(NON_ASCII_LINES) ?? [];
  const sample = lines.join('').replace(TRUNCATED_CHARACTER, '').repeat(4);
  return isomorphicEncode(sample.slice(0, SAMPLE_BYTES));
}

/** Decodes UTF-8, UTF-16 or a legacy code page. Throws for an encoding that browsers lack. */
export function decodeSubtitleBytes(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(buildSample(bytes)) ?? undefined);
}
