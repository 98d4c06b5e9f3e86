import type { BrowserAdapters, BrowserViews } from '@/types/adapters/browser';

import { createMemoryBrowserAdapters } from '../memory/browser';
import IframeWebView from './IframeWebView';

export function createPreviewBrowserAdapters(): BrowserAdapters & BrowserViews {
  return {
    ...createMemoryBrowserAdapters(),
    BrowserWebView: IframeWebView,
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: text => navigator.clipboard.writeText(text),
    },
  };
}
