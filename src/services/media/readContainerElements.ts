import type { FileHandle } from '@/types/adapters/fileSystem';
import type { ByteRange } from '@/types/http';

import { readAscii, readUint } from './binary';

const MAX_HEADER_LENGTH = 16;
const MIN_BOX_LENGTH = 8;
/** A box with this size has its 64-bit size after its type. */
const LARGE_BOX_MARKER = 1;
const MAX_EBML_ID_LENGTH = 4;

const WEBM_TYPES_BY_ID = new Map([
  [0x18538067, 'Segment'],
  [0x1f43b675, 'Cluster'],
  [0xa0, 'BlockGroup'],
  [0xa3, 'SimpleBlock'],
]);

/** An MP4 box or a WebM element. */
export interface ContainerElement {
  /** The box type, or a value of WEBM_TYPES_BY_ID; "" for any other WebM element. */
  type: string;
  /** As the header states it, which can be beyond the end of the file. */
  endOffset: number;
}

interface ElementHeader {
  type: string;
  /** Of the header and the content; of the header alone when the content's size is unknown. */
  length: number;
  /** The distance to the next header to read. */
  skipLength: number;
}

/** ISO/IEC 14496-12, 4.2. A box of size 0 extends over remainingLength. */
function parseBoxHeader(
  bytes: Uint8Array,
  remainingLength: number,
): ElementHeader | undefined {
  const size = readUint(bytes, 0, 4);
  const length =
    size === LARGE_BOX_MARKER ? readUint(bytes, 8, 8) : size || remainingLength;
  return length >= MIN_BOX_LENGTH
    ? { type: readAscii(bytes, 4, 4), length, skipLength: length }
    : undefined;
}

/** A variable-size integer has one more byte than firstByte has leading zero bits (RFC 8794, 4). */
function getVintLength(firstByte: number): number {
  return Math.clz32(firstByte << 24) + 1;
}

/** Returns the element size that vint encodes; undefined when all its bits are set, which means unknown. */
function readEbmlSize(vint: Uint8Array): number | undefined {
  const firstByteMask = 0xff >> vint.length;
  const highBits = vint[0] & firstByteMask;
  const lowBytes = vint.subarray(1);
  const isUnknown =
    highBits === firstByteMask && lowBytes.every(byte => byte === 0xff);
  return isUnknown
    ? undefined
    : readUint(Uint8Array.of(highBits, ...lowBytes), 0, vint.length);
}

/** RFC 8794, 5 and 6: an ID, then a size. */
function parseEbmlHeader(bytes: Uint8Array): ElementHeader | undefined {
  const idLength = getVintLength(bytes[0]);
  if (idLength > MAX_EBML_ID_LENGTH) {
    return undefined;
  }
  const headerLength = idLength + getVintLength(bytes[idLength]);
  const type = WEBM_TYPES_BY_ID.get(readUint(bytes, 0, idLength)) ?? '';
  const length =
    headerLength + (readEbmlSize(bytes.subarray(idLength, headerLength)) ?? 0);
  return {
    type,
    length,
    skipLength: type === 'Segment' ? headerLength : length,
  };
}

/**
 * Yields the top-level elements in byteRange of file, up to the first invalid header. For WebM,
 * it also yields the children of the Segment and of any element of unknown size.
 */
export function* readContainerElements(
  file: Pick<FileHandle, 'readBytes'>,
  container: 'mp4' | 'webm',
  byteRange: ByteRange,
): Generator<ContainerElement> {
  const endOffset = byteRange.offset + byteRange.length;
  let { offset } = byteRange;
  while (offset < endOffset) {
    const bytes = file.readBytes(offset, MAX_HEADER_LENGTH);
    const header =
      container === 'mp4'
        ? parseBoxHeader(bytes, endOffset - offset)
        : parseEbmlHeader(bytes);
    if (!header) {
      return;
    }
    yield { type: header.type, endOffset: offset + header.length };
    offset += header.skipLength;
  }
}
