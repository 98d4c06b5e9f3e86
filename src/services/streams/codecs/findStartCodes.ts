/** The bytes 00 00 and 00 01 as 16-bit words, in the processor's byte order. */
const [LEADING_WORD, TRAILING_WORD] = new Uint16Array(
  Uint8Array.of(0, 0, 0, 1).buffer,
);

function findWordOffsets(words: Uint16Array, word: number): number[] {
  const byteOffsets: number[] = [];
  let index = words.indexOf(word);
  while (index >= 0) {
    byteOffsets.push(2 * index);
    index = words.indexOf(word, index + 1);
  }
  return byteOffsets;
}

/**
 * Returns the offset of every 00 00 01 in bytes, whose byteOffset must be even. A start code
 * has either 00 00 or 00 01 at an even offset. Searching for those words stops about 256 times
 * less often in compressed data than searching for the byte 01.
 */
export function findStartCodes(bytes: Uint8Array): number[] {
  const words = new Uint16Array(
    bytes.buffer,
    bytes.byteOffset,
    Math.floor(bytes.length / 2),
  );
  const evenOffsets = findWordOffsets(words, LEADING_WORD).filter(
    offset => bytes[offset + 2] === 1,
  );
  const oddOffsets = findWordOffsets(words, TRAILING_WORD)
    .map(offset => offset - 1)
    .filter(offset => bytes[offset] === 0);
  return [...evenOffsets, ...oddOffsets].sort(
    (first, second) => first - second,
  );
}
