import type { DeviceAdapters } from '@/types/adapters/device';
import type { LibraryAdapters } from '@/types/adapters/library';

export function createPreviewLibraryAdapters(
  _device: DeviceAdapters,
): LibraryAdapters {
  return {};
}
