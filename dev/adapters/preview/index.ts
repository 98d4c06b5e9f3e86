import type { Adapters } from '@/types/adapters';

import { createMemoryAdAdapters } from '../memory/ads';
import type { MemoryFileSystem } from '../memory/fileSystem';
import { createPreviewBrowserAdapters } from './browser';
import { createPreviewDeviceAdapters } from './device';
import { createPreviewDownloadAdapters } from './downloads';
import { createPreviewLibraryAdapters } from './library';
import { createPreviewLockerAdapters } from './locker';
import { createPreviewPlaybackAdapters } from './playback';

export function createPreviewAdapters(fileSystem: MemoryFileSystem): Adapters {
  const device = createPreviewDeviceAdapters(fileSystem);
  return {
    ...device,
    ...createMemoryAdAdapters(),
    ...createPreviewBrowserAdapters(),
    ...createPreviewDownloadAdapters(device),
    ...createPreviewLibraryAdapters(device),
    ...createPreviewLockerAdapters(device),
    ...createPreviewPlaybackAdapters(device),
  };
}
