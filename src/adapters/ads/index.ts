import { Linking } from 'react-native';

import { createAdServerProvider } from '@/services/ads/adServerProvider';
import type { AdAdapters } from '@/types/adapters/ads';

import { createNativeHttpClient } from '../downloads/httpClient';

export function createNativeAdAdapters(): AdAdapters {
  return {
    adProvider: createAdServerProvider({
      serverUrl: process.env.EXPO_PUBLIC_AD_SERVER_URL,
      httpClient: createNativeHttpClient(),
      // The system's browser has neither the app's cookies nor its ad blocker.
      openUrl: url => Linking.openURL(url),
    }),
  };
}
