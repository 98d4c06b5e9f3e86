import { parseHttpUrl } from '@/utils/url';

import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Resolves a URI from a manifest. Refuses every scheme but http and https. */
export function resolveMemberUrl(uri: string, baseUrl?: string): string {
  const url = parseHttpUrl(uri, baseUrl);
  if (!url) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      `expected an http(s) URL, received "${uri.slice(0, 100)}"`,
    );
  }
  return url.href;
}
