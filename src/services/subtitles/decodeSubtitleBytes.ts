import {
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 8 * 1024;
const NON_ASCII_LINES = /^(?=.*[^\t-\r -~]).*[\r\n]?/gm;
const TRUNCATED_CHARACTER = /(?:[\xc0-\xff]|[\xe0-\xff][\x80-\xbf])$/;

/**
 * Returns the start of bytes, preceded by 4 copies of its non-ASCII lines: with fewer than
 * 4 multi-byte characters, or a truncated one, chardet reports English UTF-8 as Latin-1.
 */
function buildSample(bytes: Uint8Array): Uint8Array {
  const byteString = isomorphicDecode(bytes).replace(TRUNCATED_CHARACTER, '');
  const lines = byteString.match(NON_ASCII_LINES) ?? [];
  const sample = lines.join('').repeat(4) + byteString;
  return isomorphicEncode(sample.slice(0, SAMPLE_BYTES));
}

/** Decodes UTF-8, UTF-16 or a legacy code page. Throws for an encoding that browsers lack. */
export function decodeSubtitleBytes(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(buildSample(bytes)) ?? undefined);
}
