import { getThumbnailPath } from '@/services/library/mediaPaths';
import { resolveMediaInfo } from '@/services/library/resolveMediaInfo';
import { saveThumbnail } from '@/services/library/saveThumbnail';

import type { AppThunk } from '../types';
import { selectMediaRecordById, selectMediaRecords } from './selectors';
import { type MediaFileUpdate, mediaFilesUpdated } from './slice';

/** Files per action, since each action copies the table of records. */
const BATCH_SIZE = 25;

const readFileInfo =
  (id: string): AppThunk<Promise<MediaFileUpdate>> =>
  (dispatch, getState, { adapters, mediaFileMutex }) =>
    mediaFileMutex.runExclusive(id, async () => {
      const mediaFile = selectMediaRecordById(getState(), id);
      if (!mediaFile) {
        return { id };
      }
      const mediaPath = mediaFile.path;
      const outputPath = getThumbnailPath(mediaFile);
      const info = await resolveMediaInfo(
        adapters.fileSystem,
        mediaPath,
        mediaFile,
      );
      if (
        !mediaFile.thumbnailPath &&
        (await saveThumbnail(adapters, { mediaPath, info, outputPath }))
      ) {
        dispatch(mediaFilesUpdated([{ id, thumbnailPath: outputPath }]));
      }
      return { ...info, id, isInfoPending: undefined };
    });

/** Reads the container of each recovered file until signal aborts; the next launch continues. */
export const readPendingInfo =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    const pendingFiles = selectMediaRecords(getState()).filter(
      file => file.isInfoPending,
    );
    const updates: MediaFileUpdate[] = [];
    for (const { id } of pendingFiles) {
      await adapters.fileSystem.yieldToEventLoop();
      if (signal.aborted) {
        break;
      }
      updates.push(await dispatch(readFileInfo(id)));
      if (updates.length === BATCH_SIZE) {
        dispatch(mediaFilesUpdated(updates.splice(0)));
      }
    }
    dispatch(mediaFilesUpdated(updates));
  };
