import type { DeviceAdapters } from '@/types/adapters/device';
import type { LockerAdapters } from '@/types/adapters/locker';

export function createMemoryLockerAdapters(
  _device: DeviceAdapters,
): LockerAdapters {
  return {};
}
