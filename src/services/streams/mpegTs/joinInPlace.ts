import { concatBytes } from '@/utils/concatBytes';

/**
 * Returns prefix followed by parts, which must lie in one buffer in ascending order. Overwrites
 * that buffer from its start, and allocates only when prefix does not fit before the first part.
 */
export function joinInPlace(
  prefix: Uint8Array,
  parts: Uint8Array[],
): Uint8Array {
  if (parts.length === 0 || prefix.length > parts[0].byteOffset) {
    return concatBytes([prefix, ...parts]);
  }
  const bytes = new Uint8Array(parts[0].buffer);
  bytes.set(prefix);
  let offset = prefix.length;
  for (const { byteOffset, length } of parts) {
    bytes.copyWithin(offset, byteOffset, byteOffset + length);
    offset += length;
  }
  return bytes.subarray(0, offset);
}
