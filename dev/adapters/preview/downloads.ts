import type { DeviceAdapters } from '@/types/adapters/device';
import type { DownloadAdapters } from '@/types/adapters/downloads';

export function createPreviewDownloadAdapters(
  _device: DeviceAdapters,
): DownloadAdapters {
  return {};
}
