import type { HttpAdapters } from '@/types/adapters/downloads';

import { type FetchOptions, getRedirectTarget } from './fetchResponse';
import { buildContextHeaders } from './requestHeaders';
import { runWithStallTimeout } from './runWithStallTimeout';

/** Follows redirectCount redirects from url, and returns the last target without requesting it. */
export function fetchRedirectTarget(
  { httpClient, cookieStore }: HttpAdapters,
  url: string,
  options: FetchOptions & { redirectCount: number },
): Promise<string> {
  return runWithStallTimeout(options.signal, async signal => {
    let requestUrl = url;
    for (let count = 0; count < options.redirectCount; count++) {
      const headers = await buildContextHeaders(
        cookieStore,
        requestUrl,
        options.requestContext,
      );
      const response = await httpClient.sendRequest({
        url: requestUrl,
        headers,
        signal,
      });
      const targetUrl = getRedirectTarget(response, requestUrl);
      if (!targetUrl) {
        break;
      }
      requestUrl = targetUrl;
    }
    return requestUrl;
  });
}
