import type { HttpAdapters, HttpResponse } from '@/types/adapters/downloads';
import type { RequestContext } from '@/types/http';
import { parseHttpUrl } from '@/utils/url';

import { HttpStatusError } from './HttpStatusError';
import { buildContextHeaders } from './requestHeaders';
import { getRetryAfterMs } from './responseHeaders';
import { runWithStallTimeout } from './runWithStallTimeout';

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface FetchOptions {
  requestContext: RequestContext;
  signal?: AbortSignal;
}

interface FinalResponse extends HttpResponse {
  /** The URL after redirects. */
  finalUrl: string;
  redirectCount: number;
}

function requireHttpUrl(url: string, baseUrl?: string): string {
  const httpUrl = parseHttpUrl(url, baseUrl);
  if (!httpUrl) {
    throw new Error('request URL is not an http(s) URL');
  }
  return httpUrl.href;
}

/** Returns where the response to requestUrl redirects; undefined for a 2xx status. Throws for any other. */
export function getRedirectTarget(
  response: HttpResponse,
  requestUrl: string,
): string | undefined {
  if (response.status < 300) {
    return undefined;
  }
  const location = response.getHeader('location');
  if (!location || !REDIRECT_STATUSES.includes(response.status)) {
    throw new HttpStatusError(response.status, getRetryAfterMs(response));
  }
  return requireHttpUrl(location, requestUrl);
}

/** Calls sendRequest for url and for each redirect target. Throws unless the last status is 2xx. */
export async function followRedirects(
  url: string,
  sendRequest: (url: string) => Promise<HttpResponse>,
): Promise<FinalResponse> {
  let requestUrl = requireHttpUrl(url);
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await sendRequest(requestUrl);
    const targetUrl = getRedirectTarget(response, requestUrl);
    if (!targetUrl) {
      return { ...response, finalUrl: requestUrl, redirectCount: count };
    }
    requestUrl = targetUrl;
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}

/**
 * Requests url, giving each host of a redirect chain its own cookies only, and passes the
 * response to readResponse. Whatever readResponse leaves unread is aborted.
 */
export function fetchResponse<Result>(
  { httpClient, cookieStore }: HttpAdapters,
  url: string,
  options: FetchOptions & { headers?: Record<string, string> },
  readResponse: (response: FinalResponse) => Promise<Result>,
): Promise<Result> {
  return runWithStallTimeout(options.signal, async (signal, reportActivity) => {
    const response = await followRedirects(url, async hopUrl => {
      const contextHeaders = await buildContextHeaders(
        cookieStore,
        hopUrl,
        options.requestContext,
      );
      const headers = { ...contextHeaders, ...options.headers };
      return httpClient.sendRequest({ url: hopUrl, headers, signal });
    });
    return readResponse({
      ...response,
      readChunk() {
        reportActivity();
        return response.readChunk();
      },
    });
  });
}
