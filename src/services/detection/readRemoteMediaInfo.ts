import type { ByteRange } from '@/types/http';

import type { ByteRangeResponse } from '../http/fetchByteRange';
import { type MediaDetails, readMediaInfo } from '../media/readMediaInfo';

/** Holds the MP4 index of a video of about two hours. */
const MAX_PROBE_BYTES = 8 * 1024 * 1024;
/** Without Range support, reaching an offset means receiving every byte before it. */
const MAX_SEQUENTIAL_PROBE_BYTES = 1024 * 1024;

export type RangeFetcher = (byteRange: ByteRange) => Promise<ByteRangeResponse>;

/** Reads the headers of the file that starts with leadingResponse. Rejects when they cost too many bytes. */
export function readRemoteMediaInfo(
  leadingResponse: ByteRangeResponse,
  fetchRange: RangeFetcher,
): Promise<MediaDetails | undefined> {
  const { bytes: leadingBytes, totalBytes, supportsRange } = leadingResponse;
  let remainingBytes = supportsRange
    ? MAX_PROBE_BYTES
    : MAX_SEQUENTIAL_PROBE_BYTES;

  async function readBytes(
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const end = offset + length;
    if (end <= leadingBytes.length) {
      return leadingBytes.subarray(offset, end);
    }
    const byteRange = supportsRange
      ? { offset, length }
      : { offset: 0, length: end };
    remainingBytes -= byteRange.length;
    if (remainingBytes < 0) {
      throw new Error(
        `reading ${length} bytes at offset ${offset} exceeds the probe's byte limit`,
      );
    }
    const { bytes } = await fetchRange(byteRange);
    if (bytes.length < byteRange.length) {
      throw new Error(
        `expected ${byteRange.length} bytes, received ${bytes.length}`,
      );
    }
    return bytes.subarray(offset - byteRange.offset);
  }

  return readMediaInfo({
    sizeBytes: totalBytes ?? leadingBytes.length,
    readBytes,
    isRemote: true,
  });
}
