import { shareAsync } from 'expo-sharing';

import type { DeviceAdapters } from '@/types/adapters/device';
import type { LibraryAdapters } from '@/types/adapters/library';

import { deleteOriginals } from './deleteOriginals';
import { pickDocument } from './pickDocument';
import { clearPickerCache, pickVideos } from './pickVideos';
import { saveFrame } from './saveFrame';

export function createNativeLibraryAdapters({
  platform,
  fileSystem,
}: DeviceAdapters): LibraryAdapters {
  return {
    frameExtractor: { saveFrame: request => saveFrame(platform, request) },
    shareSheet: { shareFile: path => shareAsync(fileSystem.getUri(path)) },
    documentPicker: { pickDocument: () => pickDocument(platform) },
    gallery: {
      pickVideos,
      deleteOriginals: originals => deleteOriginals(platform, originals),
      clearPickerCache,
    },
  };
}
