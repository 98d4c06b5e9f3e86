import type { DeviceAdapters } from '@/types/adapters/device';
import type { LibraryAdapters } from '@/types/adapters/library';

export function createMemoryLibraryAdapters(
  _device: DeviceAdapters,
): LibraryAdapters {
  return {};
}
