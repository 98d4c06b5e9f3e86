import type { BrowserViews } from '@/types/adapters/browser';

export function createMemoryBrowserViews(): BrowserViews {
  return {};
}
