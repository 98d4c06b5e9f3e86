import {
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 8 * 1024;
const NOT_PRINTABLE_ASCII = /[^\t\r -~]/;
const TRUNCATED_UTF8_CHARACTER = /(?:[\xc0-\xff]|[\xe0-\xff][\x80-\xbf])$/;

/** With fewer multi-byte characters, chardet takes English in UTF-8 for Windows-1252. */
const MIN_MULTI_BYTE_COUNT = 4;

/** Returns the start of bytes, preceded by its non-ASCII lines: a film can have a single "é", an hour in. */
function buildSample(bytes: Uint8Array): Uint8Array {
  const byteString = isomorphicDecode(bytes);
  const nonAsciiLines = byteString
    .split('\n')
    .filter(line => NOT_PRINTABLE_ASCII.test(line))
    .join('\n')
    .replace(TRUNCATED_UTF8_CHARACTER, '');
  const sample = nonAsciiLines.repeat(MIN_MULTI_BYTE_COUNT) + byteString;
  return isomorphicEncode(sample.slice(0, SAMPLE_BYTES));
}

/** Decodes UTF-8, UTF-16 or a legacy code page. Throws for an encoding that browsers lack. */
export function decodeSubtitleBytes(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(buildSample(bytes)) ?? undefined);
}
