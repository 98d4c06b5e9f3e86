import type { DeviceAdapters } from '@/types/adapters/device';
import type { DownloadAdapters } from '@/types/adapters/downloads';

export function createNativeDownloadAdapters(
  _device: DeviceAdapters,
): DownloadAdapters {
  return {};
}
