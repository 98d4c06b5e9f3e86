/** Returns a 64-bit digest of text, for use as a short key. Not cryptographic. */
export function hashText(text: string): string {
  // FNV-1a, and the same loop with MurmurHash2's multiplier.
  let low = 0x811c9dc5;
  let high = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995);
  }
  return `${low >>> 0}-${high >>> 0}`;
}
