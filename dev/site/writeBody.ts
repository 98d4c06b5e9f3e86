import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';

const MAX_CHUNK_BYTES = 64 * 1024;
const MIN_CHUNKS_PER_SECOND = 20;
/** A late timer is made up for, but an idle link saves no more time than this. */
const MAX_CREDIT_MS = 20;

/** A Buffer, or a body that is generated on demand. */
export interface ResponseBody {
  length: number;
  subarray(start: number, end: number): Uint8Array;
}

/** Limits the total rate of the responses that share it. */
export interface RateLimiter {
  chunkBytes: number;
  waitForCapacity(byteCount: number): Promise<void>;
}

interface WriteOptions {
  start: number;
  /** Exclusive. */
  end: number;
  rateLimiter?: RateLimiter;
  onChunkWritten?(byteCount: number): void;
}

export function createRateLimiter(bytesPerSecond: number): RateLimiter {
  let availableAtMs: number | undefined;
  return {
    chunkBytes: Math.min(
      MAX_CHUNK_BYTES,
      Math.ceil(bytesPerSecond / MIN_CHUNKS_PER_SECOND),
    ),
    async waitForCapacity(byteCount) {
      const nowMs = performance.now();
      availableAtMs =
        Math.max(availableAtMs ?? nowMs, nowMs - MAX_CREDIT_MS) +
        (byteCount * 1000) / bytesPerSecond;
      if (availableAtMs > nowMs) {
        await setTimeout(availableAtMs - nowMs);
      }
    },
  };
}

function writeChunk(
  response: ServerResponse,
  chunk: Uint8Array,
): Promise<void> {
  return new Promise(resolve => {
    response.once('close', resolve);
    response.write(chunk, () => {
      response.off('close', resolve);
      resolve();
    });
  });
}

/** Writes a part of body without ending response. Stops when the client disconnects. */
export async function writeBody(
  response: ServerResponse,
  body: ResponseBody,
  { start, end, rateLimiter, onChunkWritten }: WriteOptions,
): Promise<void> {
  const chunkBytes = rateLimiter?.chunkBytes ?? MAX_CHUNK_BYTES;
  for (
    let offset = start;
    offset < end && !response.destroyed;
    offset += chunkBytes
  ) {
    const chunk = body.subarray(offset, Math.min(offset + chunkBytes, end));
    await rateLimiter?.waitForCapacity(chunk.length);
    await writeChunk(response, chunk);
    onChunkWritten?.(chunk.length);
  }
}
