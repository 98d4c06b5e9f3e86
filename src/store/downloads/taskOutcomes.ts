import type { DownloadedMedia } from '@/services/downloads/downloadMedia';
import type { Sidecars } from '@/services/downloads/downloadSidecars';
import type { ByteProgress } from '@/services/downloads/progressTracker';
import { isTaskUnfinished } from '@/services/downloads/taskState';
import { toDownloadFailure } from '@/services/downloads/toDownloadFailure';
import type { DownloadTask } from '@/types/download';
import type { MediaFile } from '@/types/library';

import { addMediaFile } from '../library/addMediaFile';
import type { AppThunk } from '../types';
import { announceResult } from './resultNotifications';
import { selectTaskById } from './selectors';
import { tasksRemoved, tasksUpdated } from './slice';

/** Moves the downloaded files into the Library, or the Locker for a private task. */
export const saveDownloadedMedia = (
  task: DownloadTask,
  { path, ...media }: DownloadedMedia & Sidecars,
): AppThunk<Promise<MediaFile>> =>
  addMediaFile({
    ...media,
    id: task.id,
    tempPath: path,
    name: task.fileName,
    locked: task.isPrivate,
    sourcePageUrl: task.pageUrl,
    fallbackInfo: {
      kind: task.kind,
      durationMs: task.source?.durationMs,
      width: task.source?.variant.width,
      height: task.source?.variant.height,
    },
  });

/** The task of a locked file leaves no row. */
export const completeTask =
  (task: DownloadTask, { id, name, sizeBytes, locked }: MediaFile): AppThunk =>
  dispatch => {
    const completedTask: DownloadTask = {
      ...task,
      state: 'completed',
      fileName: name,
      mediaFileId: id,
      bytesReceived: sizeBytes,
      bytesTotal: sizeBytes,
      isTotalEstimated: false,
      isPrivate: locked,
      finishedAt: new Date().toISOString(),
      pauseReason: undefined,
      resumeData: undefined,
      artworkPath: undefined,
      source: undefined,
    };
    dispatch(locked ? tasksRemoved([id]) : tasksUpdated([completedTask]));
    dispatch(announceResult(completedTask));
  };

export const failTask =
  (task: DownloadTask, error: unknown): AppThunk =>
  (dispatch, _getState, { adapters }) => {
    const { freeBytes } = adapters.fileSystem.getDiskSpace();
    const update = {
      ...toDownloadFailure(error, freeBytes),
      id: task.id,
      state: 'failed' as const,
      finishedAt: new Date().toISOString(),
    };
    dispatch(tasksUpdated([update]));
    dispatch(announceResult({ ...task, ...update }));
  };

/** Persists the byte counts of a run that has stopped, unless its task was cancelled. */
export const recordStoppedProgress =
  (
    id: string,
    { bytesReceived, bytesTotal, isTotalEstimated }: ByteProgress,
  ): AppThunk =>
  (dispatch, getState) => {
    const task = selectTaskById(getState(), id);
    if (task && isTaskUnfinished(task)) {
      const resumeData = String(bytesReceived);
      dispatch(
        tasksUpdated([
          { id, bytesReceived, bytesTotal, isTotalEstimated, resumeData },
        ]),
      );
    }
  };
