import type { DeviceAdapters } from '@/types/adapters/device';
import type { PlaybackAdapters } from '@/types/adapters/playback';

export function createMemoryPlaybackAdapters(
  _device: DeviceAdapters,
): PlaybackAdapters {
  return {};
}
