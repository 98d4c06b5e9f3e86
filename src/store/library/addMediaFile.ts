import { getJournalPath } from '@/services/library/mediaPaths';
import { type NewMedia, storeNewMedia } from '@/services/library/storeNewMedia';
import type { MediaFile } from '@/types/library';

import type { AppThunk } from '../types';
import { selectMediaRecordById } from './selectors';
import { mediaFilesAdded } from './slice';

/**
 * Adds a finished download or import, under a name that is unique in its directory.
 * After a kill, either reconciliation restores the record or media.tempPath is untouched.
 */
export const addMediaFile =
  (media: NewMedia): AppThunk<Promise<MediaFile>> =>
  (dispatch, getState, { adapters, mediaFileMutex, flushState }) =>
    mediaFileMutex.runExclusive(media.id, async () => {
      if (!selectMediaRecordById(getState(), media.id)) {
        dispatch(mediaFilesAdded([await storeNewMedia(adapters, media)]));
      }
      if (await flushState()) {
        adapters.fileSystem.deletePath(getJournalPath(media));
      }
      return selectMediaRecordById(getState(), media.id)!;
    });
