import type { HttpResponse } from '@/types/adapters/downloads';
import { concatBytes } from '@/utils/concatBytes';

import { getContentLength } from './responseHeaders';

/** Reads the first maxBytes of the body at most. Throws when it ends before its Content-Length. */
export async function readBody(
  response: HttpResponse,
  maxBytes: number,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount < maxBytes) {
    const chunk = await response.readChunk();
    if (!chunk) {
      break;
    }
    chunks.push(chunk);
    byteCount += chunk.length;
  }

  const expectedCount = Math.min(getContentLength(response) ?? 0, maxBytes);
  if (byteCount < expectedCount) {
    throw new Error(`expected ${expectedCount} bytes, received ${byteCount}`);
  }

  return concatBytes(chunks).subarray(0, maxBytes);
}
