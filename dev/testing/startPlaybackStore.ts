import { startDeviceController } from '@/store/device/controller';
import { openStore } from '@/store/openStore';
import { startPlaybackController } from '@/store/playback/controller';
import type { RootStore } from '@/store/types';
import type { MediaFile } from '@/types/library';

import { createMemoryAdapters, type MemoryAdapters } from '../adapters/memory';
import { seedMediaFiles } from './seedMediaFiles';

interface PlaybackStore extends MemoryAdapters {
  store: RootStore;
  closeStore(): Promise<void>;
}

/** Opens a store with one media file per item of overrides, and only the controllers that playback needs. */
export async function startPlaybackStore(
  overrides: Partial<MediaFile>[],
): Promise<PlaybackStore> {
  const adapters = createMemoryAdapters();
  const { store, context, closeStore } = await openStore(adapters);
  await startDeviceController(store, context);
  startPlaybackController(store, context);
  seedMediaFiles(store, adapters.fileSystem, overrides);
  return { ...adapters, store, closeStore };
}
