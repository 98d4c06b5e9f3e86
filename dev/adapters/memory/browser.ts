import type { AppLinks, BrowserAdapters } from '@/types/adapters/browser';

interface MemoryAppLinks extends AppLinks {
  sharedUrls: string[];
  openedUrls: string[];
  /** Models another app that shares text with this one, before or after launch. */
  receiveSharedText(text: string): void;
}

interface MemoryBrowserAdapters extends BrowserAdapters {
  appLinks: MemoryAppLinks;
  siteData: BrowserAdapters['siteData'] & { clearCount: number };
}

/** The schemes that an app on every phone handles. */
const HANDLED_URL = /^(https?|mailto|sms|tel):/;

function createMemoryAppLinks(): MemoryAppLinks {
  const sharedUrls: string[] = [];
  const openedUrls: string[] = [];
  const pendingTexts: string[] = [];
  let activeListener: ((text: string) => void) | undefined;

  return {
    sharedUrls,
    openedUrls,
    async shareUrl(url) {
      sharedUrls.push(url);
    },
    async openInOtherApp(url) {
      if (!HANDLED_URL.test(url)) {
        throw new Error(`no installed app handles url ${url}`);
      }
      openedUrls.push(url);
    },
    subscribeToSharedText(listener) {
      activeListener = listener;
      pendingTexts.splice(0).forEach(text => listener(text));
      return () => {
        activeListener = undefined;
      };
    },
    receiveSharedText(text) {
      if (activeListener) {
        activeListener(text);
      } else {
        pendingTexts.push(text);
      }
    },
  };
}

export function createMemoryBrowserAdapters(): MemoryBrowserAdapters {
  let clipboardText = '';
  const siteData = {
    clearCount: 0,
    async clearSiteData(): Promise<void> {
      siteData.clearCount += 1;
    },
  };
  return {
    appLinks: createMemoryAppLinks(),
    siteData,
    clipboard: {
      readText: async () => clipboardText,
      async writeText(text) {
        clipboardText = text;
      },
    },
  };
}
