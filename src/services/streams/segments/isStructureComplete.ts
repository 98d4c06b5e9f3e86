import type { FileHandle } from '@/types/adapters/fileSystem';

import type { MergeContext } from '../mergeContext';
import { readAscii, readUint } from './binary';
import type { SegmentFile } from './segmentFile';

const MAX_HEADER_LENGTH = 16;
const MIN_BOX_LENGTH = 8;
const WEBM_SEGMENT_ID = 0x18538067;

/** Boxes that announce media, and so cannot end a media segment. */
const ANNOUNCING_BOX = /^(styp|moof|prft)$/;

interface ElementHeader {
  /** The bytes from this header to the next; NaN when the header is invalid. */
  length: number;
  announcesMedia: boolean;
}

/** ISO/IEC 14496-12, 4.2. */
function parseBoxHeader(
  header: Uint8Array,
  remainingLength: number,
): ElementHeader {
  const size = readUint(header, 0, 4);
  const length = size === 1 ? readUint(header, 8, 8) : size || remainingLength;
  return {
    length: length >= MIN_BOX_LENGTH ? length : NaN,
    announcesMedia: ANNOUNCING_BOX.test(readAscii(header, 4, 4)),
  };
}

/** RFC 8794, 4 to 6. An element of unknown size is entered instead of skipped. */
function parseEbmlHeader(
  header: Uint8Array,
  isInitialization = false,
): ElementHeader {
  const idLength = Math.clz32(header[0]) - 23;
  const sizeLength = Math.clz32(header[idLength]) - 23;
  const sizeBytes = header.slice(idLength, idLength + sizeLength);
  const valueMask = 0xff >> sizeLength;
  sizeBytes[0] &= valueMask;

  const isSizeUnknown = sizeBytes.every(
    (byte, index) => byte === (index === 0 ? valueMask : 0xff),
  );
  const continuesInLaterFiles =
    isInitialization && readUint(header, 0, idLength) === WEBM_SEGMENT_ID;
  const contentLength =
    isSizeUnknown || continuesInLaterFiles
      ? 0
      : readUint(sizeBytes, 0, sizeLength);
  return {
    length: idLength <= 4 ? idLength + sizeLength + contentLength : NaN,
    announcesMedia: false,
  };
}

/** Returns whether the top-level MP4 boxes or WebM elements of file end exactly where it ends. */
export async function isStructureComplete(
  handle: FileHandle,
  file: SegmentFile,
  context: MergeContext,
): Promise<boolean> {
  const end = file.offset + file.length;
  let position = file.offset;
  let isMediaPending = false;
  while (position < end) {
    await context.yieldIfDue();
    const bytes = handle.readBytes(position, MAX_HEADER_LENGTH);
    const header =
      file.container === 'mp4'
        ? parseBoxHeader(bytes, end - position)
        : parseEbmlHeader(bytes, file.isInitialization);
    position += header.length;
    isMediaPending = header.announcesMedia;
  }
  return position === end && !isMediaPending;
}
