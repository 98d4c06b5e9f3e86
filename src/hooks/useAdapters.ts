import { createContext, use } from 'react';

import type { Adapters } from '@/types/adapters';

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

/** Returns the adapters that the entry point passed to createApp. */
export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}
