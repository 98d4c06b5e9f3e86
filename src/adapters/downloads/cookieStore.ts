import CookieManager from '@preeternal/react-native-cookie-manager';

import type { CookieStore } from '@/types/adapters/downloads';

import { encodeNativeUrl } from './encodeNativeUrl';

export function createNativeCookieStore(): CookieStore {
  return {
    async getCookieHeader(url) {
      const header = await CookieManager.getCookieHeader(encodeNativeUrl(url), {
        iosCookieStore: 'webKit',
      });
      return header || undefined;
    },
    async clearCookies() {
      await CookieManager.clearAllStores();
    },
  };
}
