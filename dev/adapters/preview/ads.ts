import type { DeviceAdapters } from '@/types/adapters/device';
import type { AdAdapters } from '@/types/adapters/ads';

export function createPreviewAdAdapters(_device: DeviceAdapters): AdAdapters {
  return {};
}
