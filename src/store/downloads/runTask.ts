import type { DownloadEngine } from '@/services/downloads/downloadEngine';
import type { ProgressTracker } from '@/services/downloads/progressTracker';
import { getTaskDirectory } from '@/services/downloads/taskDirectory';
import type { DownloadTask } from '@/types/download';
import { throwIfAborted } from '@/utils/abort';

import type { AppThunk } from '../types';
import { tasksUpdated } from './slice';
import {
  completeTask,
  failTask,
  recordStoppedProgress,
  saveDownloadedMedia,
} from './taskOutcomes';

interface TaskRun {
  engine: DownloadEngine;
  progressTracker: ProgressTracker;
  signal: AbortSignal;
}

/** Runs task until it completes, fails or signal aborts, and records the outcome. Never rejects. */
export const runTask =
  (
    task: DownloadTask,
    { engine, progressTracker, signal }: TaskRun,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const { id, source, isPrivate, resumeData = '0' } = task;

    function handleArtworkSaved(artworkPath: string): void {
      if (!isPrivate && !signal.aborted) {
        dispatch(tasksUpdated([{ id, artworkPath }]));
      }
    }

    try {
      if (!source) {
        throw new Error(`task "${id}" has no source`);
      }
      const media = await engine.runDownload({
        source,
        directory: getTaskDirectory(id),
        resumedBytes: Number(resumeData),
        progressTracker,
        signal,
        onArtworkSaved: handleArtworkSaved,
      });
      throwIfAborted(signal);
      const mediaFile = await dispatch(saveDownloadedMedia(task, media));
      dispatch(completeTask(task, mediaFile));
    } catch (error) {
      const progress = progressTracker.getProgress();
      if (progress) {
        dispatch(recordStoppedProgress(id, progress));
      }
      if (!signal.aborted) {
        dispatch(failTask(task, error));
      }
    }
  };
