import type { HttpClient } from '@/types/adapters/downloads';
import { runInAbortScope } from '@/utils/abort';

import { followRedirects } from '../http/fetchResponse';
import { readBody } from '../http/readBody';
import { ResponseTooLargeError } from '../http/ResponseTooLargeError';

const MAX_BODY_BYTES = 200_000;

/** Replaces the defaults of iOS, which name the system's version and the user's languages. */
const ANONYMOUS_HEADERS = { 'User-Agent': 'Reelkeep', 'Accept-Language': '*' };

interface AdResource {
  bytes: Uint8Array;
  /** The Content-Type in lower case, without parameters. */
  mediaType: string;
}

/** Fetches url without cookies. Throws unless url and each redirect target use https. */
export function fetchAdResource(
  httpClient: HttpClient,
  url: string,
  parentSignal?: AbortSignal,
): Promise<AdResource> {
  return runInAbortScope(parentSignal, async ({ signal }) => {
    const response = await followRedirects(url, requestUrl => {
      if (!requestUrl.startsWith('https:')) {
        throw new Error(`expected an https URL, received "${requestUrl}"`);
      }
      return httpClient.sendRequest({
        url: requestUrl,
        headers: ANONYMOUS_HEADERS,
        signal,
      });
    });
    const bytes = await readBody(response, MAX_BODY_BYTES + 1);
    if (bytes.length > MAX_BODY_BYTES) {
      throw new ResponseTooLargeError(MAX_BODY_BYTES);
    }
    const [mediaType] = (response.getHeader('content-type') ?? '').split(';');
    return { bytes, mediaType: mediaType.trim().toLowerCase() };
  });
}
