import type { HttpAdapters } from '@/types/adapters/downloads';

import { type FetchOptions, fetchResponse } from './fetchResponse';
import { readBody } from './readBody';
import { getContentLength } from './responseHeaders';
import { ResponseTooLargeError } from './ResponseTooLargeError';

export interface FetchBodyOptions extends FetchOptions {
  maxBytes: number;
}

/** Fetches a whole body into memory. Throws ResponseTooLargeError above maxBytes. */
export function fetchBytes(
  adapters: HttpAdapters,
  url: string,
  { maxBytes, ...options }: FetchBodyOptions,
): Promise<{ bytes: Uint8Array; finalUrl: string }> {
  return fetchResponse(adapters, url, options, async response => {
    if ((getContentLength(response) ?? 0) > maxBytes) {
      throw new ResponseTooLargeError(maxBytes);
    }
    const bytes = await readBody(response, maxBytes + 1);
    if (bytes.length > maxBytes) {
      throw new ResponseTooLargeError(maxBytes);
    }
    return { bytes, finalUrl: response.finalUrl };
  });
}
