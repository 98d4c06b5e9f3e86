import type { DeviceAdapters } from '@/types/adapters/device';
import type { LockerAdapters } from '@/types/adapters/locker';

export function createPreviewLockerAdapters(
  _device: DeviceAdapters,
): LockerAdapters {
  return {};
}
