import type { AdBanner, AdPlacement, AdProvider } from '@/types/adapters/ads';

const AD_TIMEOUT_MS = 3000;

/** Resolves to undefined when adProvider refuses, fails or exceeds AD_TIMEOUT_MS, or signal aborts. */
export async function requestBanner(
  adProvider: AdProvider,
  placement: AdPlacement,
  signal: AbortSignal,
): Promise<AdBanner | undefined> {
  const request = new AbortController();
  const abortRequest = (): void => request.abort();
  const cancellation = new Promise<undefined>(resolve =>
    request.signal.addEventListener('abort', () => resolve(undefined)),
  );
  const timer = setTimeout(abortRequest, AD_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  try {
    return await Promise.race([
      adProvider.showBanner(placement, request.signal),
      cancellation,
    ]);
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
