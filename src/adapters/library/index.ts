import type { DeviceAdapters } from '@/types/adapters/device';
import type { LibraryAdapters } from '@/types/adapters/library';

import { deleteOriginals } from './deleteOriginals';
import { pickDocument } from './pickDocument';
import { clearPickerCache, pickVideos } from './pickVideos';
import { saveFrame } from './saveFrame';
import { shareFile } from './shareFile';

export function createNativeLibraryAdapters({
  platform,
}: DeviceAdapters): LibraryAdapters {
  return {
    frameExtractor: { saveFrame: request => saveFrame(platform, request) },
    shareSheet: { shareFile },
    documentPicker: { pickDocument: () => pickDocument(platform) },
    gallery: {
      pickVideos,
      deleteOriginals: originals => deleteOriginals(platform, originals),
      clearPickerCache,
    },
  };
}
