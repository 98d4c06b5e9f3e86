import type { DeviceAdapters } from '@/types/adapters/device';
import type { LibraryAdapters } from '@/types/adapters/library';

export function createNativeLibraryAdapters(
  _device: DeviceAdapters,
): LibraryAdapters {
  return {};
}
