const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MURMUR2_MULTIPLIER = 0x5bd1e995;

/** Returns a 64-bit digest of text, for use as a short key. Not cryptographic. */
export function hashText(text: string): string {
  // Two 32-bit FNV-1a hashes with different multipliers.
  let low = FNV_OFFSET_BASIS;
  let high = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, FNV_PRIME);
    high = Math.imul(high ^ code, MURMUR2_MULTIPLIER);
  }
  return `${low >>> 0}-${high >>> 0}`;
}
