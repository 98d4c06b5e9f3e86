import type { PlaybackViews } from '@/types/adapters/playback';

export function createMemoryPlaybackViews(): PlaybackViews {
  return {};
}
