/** Reads length bytes at offset as a big-endian integer, using the low bitsPerByte bits of each. */
export function readUint(
  bytes: Uint8Array,
  offset: number,
  length: number,
  bitsPerByte = 8,
): number {
  const base = 2 ** bitsPerByte;
  return bytes
    .subarray(offset, offset + length)
    .reduce((value, byte) => value * base + (byte % base), 0);
}

export function readAscii(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Returns the offset of the first occurrence of text, or -1. */
export function findAscii(bytes: Uint8Array, text: string): number {
  const firstCode = text.charCodeAt(0);
  let offset = bytes.indexOf(firstCode);
  while (offset >= 0 && readAscii(bytes, offset, text.length) !== text) {
    offset = bytes.indexOf(firstCode, offset + 1);
  }
  return offset;
}
