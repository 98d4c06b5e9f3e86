import { getDomain } from 'tldts';

import type { HttpAdapters } from '@/types/adapters/downloads';
import { parseHttpUrl } from '@/utils/url';

import { isUrlBlocked } from '../adBlock/blocklist';

export class AdHostError extends Error {}

/** Returns the registrable domain of url, or its host name when it has none, as an IP address does. */
function getSite(url: string): string {
  const hostname = parseHttpUrl(url)?.hostname ?? '';
  return getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
}

/**
 * Returns adapters for the requests that the frame at senderUrl causes without a user action.
 * They throw AdHostError for an ad host, and send no cookie to another site: the cookie store
 * ignores SameSite, so any page could otherwise make authenticated requests to any site.
 */
export function restrictProbeRequests(
  { httpClient, cookieStore }: HttpAdapters,
  senderUrl: string,
): HttpAdapters {
  return {
    cookieStore: {
      ...cookieStore,
      getCookieHeader: async url =>
        getSite(url) === getSite(senderUrl)
          ? cookieStore.getCookieHeader(url)
          : undefined,
    },
    httpClient: {
      async sendRequest(request) {
        if (isUrlBlocked(request.url)) {
          throw new AdHostError('request host is on the blocklist');
        }
        return httpClient.sendRequest(request);
      },
    },
  };
}
