import type { HttpAdapters } from '@/types/adapters/downloads';
import type { ByteRange } from '@/types/http';

import { type FetchOptions, fetchResponse } from './fetchResponse';
import { hasHttpStatus } from './HttpStatusError';
import { readBody } from './readBody';
import { buildRangeHeader, IDENTITY_ENCODING_HEADER } from './requestHeaders';
import { getContentLength, getContentRange } from './responseHeaders';

/** The statuses with which servers refuse a Range header. */
const RANGE_REFUSAL_STATUSES = [400, 416, 501];

interface ByteRangeOptions extends FetchOptions {
  byteRange: ByteRange;
  /** The most bytes to read; the length of byteRange by default. */
  maxBytes?: number;
}

export interface ByteRangeResponse {
  /** The requested bytes. Without Range support, empty unless the requested offset is 0. */
  bytes: Uint8Array;
  /** The size of the whole resource. */
  totalBytes?: number;
  /** True when the body marks its own end, so that the HTTP stack detects an early close. */
  isChunked: boolean;
  contentType?: string;
  /** The URL after redirects. */
  finalUrl: string;
  redirectCount: number;
  supportsRange: boolean;
  /** The length of the served range, which a server may make shorter than requested. */
  servedLength?: number;
  etag?: string;
  lastModified?: string;
}

/** Fetches byteRange of url into memory, with what the headers say about the whole resource. */
export async function fetchByteRange(
  adapters: HttpAdapters,
  url: string,
  { byteRange, maxBytes = byteRange.length, ...options }: ByteRangeOptions,
): Promise<ByteRangeResponse> {
  const fetchWithHeaders = (
    headers: Record<string, string>,
  ): Promise<ByteRangeResponse> =>
    fetchResponse(adapters, url, { ...options, headers }, async response => {
      const contentRange = getContentRange(response);
      const startsAtOffset = (contentRange?.offset ?? 0) === byteRange.offset;
      return {
        bytes: await readBody(response, startsAtOffset ? maxBytes : 0),
        totalBytes:
          response.status === 206
            ? contentRange?.totalBytes
            : getContentLength(response),
        isChunked: response.getHeader('transfer-encoding') === 'chunked',
        contentType: response.getHeader('content-type'),
        finalUrl: response.finalUrl,
        redirectCount: response.redirectCount,
        supportsRange: contentRange !== undefined && startsAtOffset,
        servedLength: contentRange?.length,
        etag: response.getHeader('etag'),
        lastModified: response.getHeader('last-modified'),
      };
    });

  try {
    return await fetchWithHeaders({
      ...IDENTITY_ENCODING_HEADER,
      ...buildRangeHeader(byteRange),
    });
  } catch (error) {
    if (hasHttpStatus(error, RANGE_REFUSAL_STATUSES)) {
      return fetchWithHeaders(IDENTITY_ENCODING_HEADER);
    }
    throw error;
  }
}
