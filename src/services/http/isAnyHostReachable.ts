import type { HttpClient } from '@/types/adapters/downloads';
import { runInAbortScope } from '@/utils/abort';
import { parseHttpUrl } from '@/utils/url';
import { waitForDelay } from '@/utils/waitForDelay';

const RESPONSE_TIMEOUT_MS = 10_000;
/** A path that browsers request anyway, and that says nothing about a video. */
const PROBE_PATH = '/favicon.ico';

/**
 * Resolves to whether the host of one of urls sends a response, of any status, within 10 s.
 * The requests carry no cookie or Referer.
 */
export function isAnyHostReachable(
  httpClient: HttpClient,
  urls: string[],
  parentSignal: AbortSignal,
): Promise<boolean> {
  const origins = new Set(urls.flatMap(url => parseHttpUrl(url)?.origin ?? []));
  return runInAbortScope(parentSignal, ({ signal }) => {
    const responses = [...origins].map(origin =>
      httpClient.sendRequest({ url: origin + PROBE_PATH, headers: {}, signal }),
    );
    return Promise.race([
      waitForDelay(RESPONSE_TIMEOUT_MS, signal).then(() => false),
      Promise.any(responses).then(
        () => true,
        () => false,
      ),
    ]);
  });
}
