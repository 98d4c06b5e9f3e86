import type { DeviceAdapters } from '@/types/adapters/device';
import type { AdAdapters } from '@/types/adapters/ads';

export function createNativeAdAdapters(_device: DeviceAdapters): AdAdapters {
  return {};
}
