import {
  createShareCopy,
  deleteShareCopies,
} from '@/services/library/shareCopies';
import { getSpaceShortfall } from '@/services/storage/freeSpace';

import type { AppThunk } from '../types';
import { selectVisibleMediaFileById } from './selectors';

/**
 * Opens the share sheet with a copy under the display name, unless the file is hidden by then.
 * Resolves to the bytes that the copy lacks; 0 when it fits.
 */
export const shareMediaFile =
  (id: string): AppThunk<Promise<{ shortfallBytes: number }>> =>
  async (_dispatch, getState, { adapters }) => {
    const { fileSystem, platform, shareSheet } = adapters;
    const mediaFile = selectVisibleMediaFileById(getState(), id);
    // On iOS the copy is a clone, which takes no space.
    const shortfallBytes =
      mediaFile && platform === 'android'
        ? getSpaceShortfall(fileSystem, mediaFile.sizeBytes)
        : 0;
    if (!mediaFile || shortfallBytes > 0) {
      return { shortfallBytes };
    }

    let isCopyInUse = false;
    try {
      const copyPath = await createShareCopy(fileSystem, mediaFile);
      // The sheet shows the name, and the Locker can close while a large file is copied.
      if (selectVisibleMediaFileById(getState(), id)) {
        await shareSheet.shareFile(copyPath);
        // The receiving app may not have opened it yet; the controller deletes it later.
        isCopyInUse = platform === 'android';
      }
    } finally {
      if (!isCopyInUse) {
        deleteShareCopies(fileSystem, id);
      }
    }
    return { shortfallBytes };
  };
