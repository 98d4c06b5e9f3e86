import {
  IMPORT_DIRECTORY,
  splitExtension,
} from '@/services/library/mediaPaths';
import { tryCleanUp } from '@/services/library/tryCleanUp';
import { verifyPickedVideo } from '@/services/library/verifyPickedVideo';
import { getSpaceShortfall } from '@/services/storage/freeSpace';
import type { PickedVideo } from '@/types/adapters/library';
import type { MediaFile } from '@/types/library';
import { createId } from '@/utils/createId';

import type { AppThunk } from '../types';
import { addMediaFile } from './addMediaFile';
import {
  type ImportDestination,
  importFinished,
  importStarted,
  type OfferedOriginal,
} from './importSlice';
import { selectIsAnyImportRunning, selectMediaRecordById } from './selectors';

type ImportFailure = 'no_space' | 'unreadable';

export interface ImportResult {
  importedCount: number;
  /** The cause of the last failure, if any video failed. */
  failure?: ImportFailure;
}

const importVideo =
  (video: PickedVideo, locked: boolean): AppThunk<Promise<MediaFile>> =>
  async (dispatch, _getState, { adapters: { fileSystem } }) => {
    // The picker reports sizes only after it has copied, so the copy needs no further bytes.
    const shortfallBytes = getSpaceShortfall(fileSystem, 0);
    if (shortfallBytes > 0) {
      throw new Error(`free space is ${shortfallBytes} bytes below the margin`);
    }
    return dispatch(
      addMediaFile({
        id: createId(),
        tempPath: video.path,
        extension: await verifyPickedVideo(fileSystem, video),
        name: splitExtension(video.original.fileName ?? 'Imported video').stem,
        locked,
        fallbackInfo: video.info,
      }),
    );
  };

/** Opens the gallery's picker, adds each chosen video, and offers the originals of those for deletion. */
export const importVideos =
  (destination: ImportDestination): AppThunk<Promise<ImportResult>> =>
  async (dispatch, getState, { adapters: { fileSystem, gallery } }) => {
    const tempDirectory = `${IMPORT_DIRECTORY}/${createId()}`;
    const originals: OfferedOriginal[] = [];
    let failure: ImportFailure | undefined;

    function recordFailure(): void {
      failure =
        getSpaceShortfall(fileSystem, 0) > 0 ? 'no_space' : 'unreadable';
    }

    async function tryImportVideo(video: PickedVideo): Promise<void> {
      try {
        const { id } = await dispatch(
          importVideo(video, destination === 'locker'),
        );
        originals.push({ ...video.original, mediaFileId: id });
      } catch {
        recordFailure();
        // The space of this copy may let the next video fit.
        fileSystem.deletePath(video.path);
      }
    }

    dispatch(importStarted(destination));
    try {
      fileSystem.createDirectory(tempDirectory);
      for (const video of await gallery.pickVideos(tempDirectory)) {
        await tryImportVideo(video);
      }
    } catch {
      recordFailure();
    }
    const offeredOriginals = originals.filter(({ mediaFileId }) =>
      selectMediaRecordById(getState(), mediaFileId),
    );
    dispatch(importFinished({ destination, offeredOriginals }));
    tryCleanUp(() => {
      fileSystem.deletePath(tempDirectory);
      // The picker of the other destination copies into the same cache.
      if (!selectIsAnyImportRunning(getState())) {
        gallery.clearPickerCache();
      }
    });
    return { importedCount: originals.length, failure };
  };
