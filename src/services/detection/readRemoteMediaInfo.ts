import type { ByteRange } from '@/types/http';

import type { ByteRangeResponse } from '../http/fetchByteRange';
import { type MediaDetails, readMediaInfo } from '../media/readMediaInfo';

/** The least that a request asks for. It holds the MP4 index of a short clip. */
export const PROBE_CHUNK_BYTES = 64 * 1024;
/** Holds the MP4 index of a video of about two hours. */
const MAX_PROBE_BYTES = 8 * 1024 * 1024;
/** Without Range support, reaching an offset means receiving every byte before it. */
const MAX_SEQUENTIAL_PROBE_BYTES = 1024 * 1024;

export type RangeFetcher = (byteRange: ByteRange) => Promise<ByteRangeResponse>;

interface Chunk {
  offset: number;
  bytes: Uint8Array;
}

function containsRange(
  { offset, bytes }: Chunk,
  start: number,
  end: number,
): boolean {
  return offset <= start && end <= offset + bytes.length;
}

/** Reads the headers of the file that starts with leadingResponse. Rejects when they cost too many bytes. */
export function readRemoteMediaInfo(
  leadingResponse: ByteRangeResponse,
  fetchRange: RangeFetcher,
): Promise<MediaDetails | undefined> {
  const {
    bytes: leadingBytes,
    totalBytes: sizeBytes = leadingBytes.length,
    supportsRange,
  } = leadingResponse;
  const chunks: Chunk[] = [{ offset: 0, bytes: leadingBytes }];
  let remainingBytes = supportsRange
    ? MAX_PROBE_BYTES
    : MAX_SEQUENTIAL_PROBE_BYTES;

  async function fetchChunk(start: number, end: number): Promise<Chunk> {
    const offset = supportsRange ? start : 0;
    const length =
      Math.min(Math.max(end, start + PROBE_CHUNK_BYTES), sizeBytes) - offset;
    remainingBytes -= length;
    if (remainingBytes < 0) {
      throw new Error(
        `reading up to offset ${end} exceeds the probe's byte limit`,
      );
    }
    const chunk = {
      offset,
      bytes: (await fetchRange({ offset, length })).bytes,
    };
    if (!containsRange(chunk, start, end)) {
      throw new Error(
        `expected ${length} bytes, received ${chunk.bytes.length}`,
      );
    }
    chunks.push(chunk);
    return chunk;
  }

  async function readBytes(start: number, length: number): Promise<Uint8Array> {
    const end = start + length;
    const { offset, bytes } =
      chunks.find(chunk => containsRange(chunk, start, end)) ??
      (await fetchChunk(start, end));
    return bytes.subarray(start - offset, end - offset);
  }

  return readMediaInfo({ sizeBytes, readBytes, isRemote: true });
}
