import type { DeviceAdapters } from '@/types/adapters/device';
import type { LockerAdapters } from '@/types/adapters/locker';

export function createNativeLockerAdapters(
  _device: DeviceAdapters,
): LockerAdapters {
  return {};
}
