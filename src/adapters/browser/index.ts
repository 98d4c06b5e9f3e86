import * as Clipboard from 'expo-clipboard';

import type { BrowserAdapters, BrowserViews } from '@/types/adapters/browser';
import type { DeviceAdapters } from '@/types/adapters/device';

import { createNativeAppLinks } from './appLinks';
import NativeWebView from './NativeWebView';
import { clearSiteData } from './patchedWebView';

export function createNativeBrowserAdapters(
  device: DeviceAdapters,
): BrowserAdapters & BrowserViews {
  return {
    BrowserWebView: NativeWebView,
    appLinks: createNativeAppLinks(device),
    siteData: { clearSiteData },
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
  };
}
