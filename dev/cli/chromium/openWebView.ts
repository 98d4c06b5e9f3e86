import type { BrowserContext, Page } from '@playwright/test';

import { buildPageScript } from '@/services/detection/buildPageScript';
import { receivePageMessage } from '@/store/detection/thunks';
import { selectSettings } from '@/store/settings/selectors';
import type { RootStore } from '@/store/types';
import type { CookieStore } from '@/types/adapters/downloads';

const BRIDGE_SCRIPT =
  'window.ReactNativeWebView = { postMessage: data => void postPageMessage(String(data)) };';

export function createContextCookieStore(context: BrowserContext): CookieStore {
  return {
    async getCookieHeader(url) {
      const { hostname } = new URL(url);
      const cookies = await context.cookies(url);
      // Playwright also returns the host-only cookies of a parent domain.
      const pairs = cookies
        .filter(({ domain }) => domain.startsWith('.') || domain === hostname)
        .map(({ name, value }) => `${name}=${value}`);
      return pairs.join('; ') || undefined;
    },
    clearCookies: () => context.clearCookies(),
  };
}

/** Opens a page whose frames run the page script and post to store, as the phone's web view does. */
export async function openWebView(
  context: BrowserContext,
  store: RootStore,
): Promise<Page> {
  const page = await context.newPage();
  await page.exposeBinding('postPageMessage', ({ frame }, data: string) =>
    store.dispatch(receivePageMessage(data, frame.url())),
  );
  await page.addInitScript(
    BRIDGE_SCRIPT +
      buildPageScript({
        isAdBlockEnabled: selectSettings(store.getState()).adBlock,
      }),
  );
  return page;
}
