import type { DeviceAdapters } from '@/types/adapters/device';
import type { BrowserAdapters } from '@/types/adapters/browser';

export function createNativeBrowserAdapters(
  _device: DeviceAdapters,
): BrowserAdapters {
  return {};
}
