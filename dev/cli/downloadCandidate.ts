import fs from 'node:fs';
import path from 'node:path';

import { isTaskUnfinished } from '@/services/downloads/taskState';
import { getFailureMessage } from '@/services/downloads/text/getFailureMessage';
import { enqueueDownload } from '@/store/downloads/enqueueDownload';
import { selectAllTasks, selectTaskById } from '@/store/downloads/selectors';
import { retryDownload } from '@/store/downloads/taskThunks';
import { selectMediaRecordById } from '@/store/library/selectors';
import type { Runtime } from '@/store/startRuntime';
import type { RootState } from '@/store/types';
import { waitForState } from '@/store/waitForState';
import type { MediaCandidate } from '@/types/candidate';
import type { DownloadErrorCode, DownloadState } from '@/types/download';

export interface DownloadOutcome {
  state: DownloadState;
  errorCode: DownloadErrorCode | null;
  /** Absolute. */
  filePath: string | null;
}

function getFilePath(
  state: RootState,
  taskId: string,
  outputDirectory: string,
): string | null {
  const mediaFile = selectMediaRecordById(state, taskId);
  return mediaFile ? path.resolve(outputDirectory, mediaFile.path) : null;
}

/** Returns the id of an earlier run's task for url, unless its completed file has been deleted. */
function findEarlierTaskId(
  state: RootState,
  url: string,
  outputDirectory: string,
): string | undefined {
  return selectAllTasks(state).find(
    task =>
      task.sourceUrl === url &&
      (task.state !== 'completed' ||
        fs.existsSync(getFilePath(state, task.id, outputDirectory) ?? '')),
  )?.id;
}

/**
 * Downloads the highest variant of candidate, and prints the user's sentence for a failure
 * on stderr. A task that an earlier run left for the same URL is continued or retried.
 */
export async function downloadCandidate(
  { store, startupCompletion }: Runtime,
  candidate: MediaCandidate,
  outputDirectory: string,
): Promise<DownloadOutcome> {
  await startupCompletion;
  const [variant] = candidate.variants;
  const taskId =
    findEarlierTaskId(store.getState(), variant.url, outputDirectory) ??
    store.dispatch(enqueueDownload({ candidate, variant, isPrivate: false }));
  store.dispatch(retryDownload(taskId));

  const finalState = await waitForState(
    store,
    state => !isTaskUnfinished(selectTaskById(state, taskId)!),
  );
  const task = selectTaskById(finalState, taskId)!;
  if (task.errorCode) {
    console.error(getFailureMessage(task));
  }
  return {
    state: task.state,
    errorCode: task.errorCode ?? null,
    filePath: getFilePath(finalState, taskId, outputDirectory),
  };
}
