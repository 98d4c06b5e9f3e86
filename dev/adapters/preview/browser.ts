import type { BrowserAdapters, BrowserViews } from '@/types/adapters/browser';
import type { DeviceAdapters } from '@/types/adapters/device';

import { createMemoryBrowserAdapters } from '../memory/browser';
import IframeWebView from './IframeWebView';

export function createPreviewBrowserAdapters(
  device: DeviceAdapters,
): BrowserAdapters & BrowserViews {
  return {
    ...createMemoryBrowserAdapters(device),
    BrowserWebView: IframeWebView,
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: text => navigator.clipboard.writeText(text),
    },
  };
}
