import type { DeviceAdapters } from '@/types/adapters/device';
import type { PlaybackAdapters } from '@/types/adapters/playback';

export function createNativePlaybackAdapters(
  _device: DeviceAdapters,
): PlaybackAdapters {
  return {};
}
