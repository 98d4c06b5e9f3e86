import type { AdBanner, AdPlacement, AdProvider } from '@/types/adapters/ads';

/** One transparent pixel, which leaves the slot a blank box. */
const BLANK_BANNER: AdBanner = {
  imageUri:
    'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=',
  altText: 'Placeholder',
  openLink: async () => undefined,
};

const RESPONSES_BY_MODE = {
  fill: () => Promise.resolve(BLANK_BANNER),
  refuse: () => Promise.resolve(undefined),
  fail: () => Promise.reject(new Error('fake AdProvider is in mode "fail"')),
  hang: () => new Promise<never>(() => undefined),
};

type AdResponseMode = keyof typeof RESPONSES_BY_MODE;

interface FakeAdProvider extends AdProvider {
  requestedPlacements: AdPlacement[];
  setResponseMode(mode: AdResponseMode): void;
}

/** Answers every request with a blank banner until setResponseMode selects a failure. */
export function createMemoryAdAdapters(): {
  adProvider: FakeAdProvider;
} {
  const requestedPlacements: AdPlacement[] = [];
  let responseMode: AdResponseMode = 'fill';

  return {
    adProvider: {
      requestedPlacements,
      setResponseMode(mode) {
        responseMode = mode;
      },
      showBanner(placement) {
        requestedPlacements.push(placement);
        return RESPONSES_BY_MODE[responseMode]();
      },
    },
  };
}
