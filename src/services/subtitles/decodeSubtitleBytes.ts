import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 16 * 1024;
const MAX_ASCII_BYTE = 0x7f;

/** Decodes UTF-8, UTF-16 or a legacy code page. */
export function decodeSubtitleBytes(bytes: Uint8Array): string {
  // ASCII is the same in all of them, and an English file can have its first "♪" an hour in.
  const offset = Math.max(
    bytes.findIndex(byte => byte > MAX_ASCII_BYTE),
    0,
  );
  const sample = bytes.subarray(offset, offset + SAMPLE_BYTES);
  return legacyHookDecode(bytes, detect(sample) ?? undefined);
}
