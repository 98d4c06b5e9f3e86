import type { AdBanner, AdPlacement, AdProvider } from '@/types/adapters/ads';
import { raceWithAbort, runInAbortScope } from '@/utils/abort';

const AD_TIMEOUT_MS = 3000;

/** Resolves to undefined when adProvider refuses, fails or exceeds AD_TIMEOUT_MS, or signal aborts. */
export function requestBanner(
  adProvider: AdProvider,
  placement: AdPlacement,
  signal: AbortSignal,
): Promise<AdBanner | undefined> {
  return runInAbortScope(signal, async controller => {
    const timer = setTimeout(() => controller.abort(), AD_TIMEOUT_MS);
    try {
      return await raceWithAbort(
        adProvider.showBanner(placement, controller.signal),
        controller.signal,
      );
    } finally {
      clearTimeout(timer);
    }
  }).catch(() => undefined);
}
