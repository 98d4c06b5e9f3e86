import type { DeviceAdapters } from '@/types/adapters/device';
import type { BrowserAdapters } from '@/types/adapters/browser';

export function createMemoryBrowserAdapters(
  _device: DeviceAdapters,
): BrowserAdapters {
  return {};
}
