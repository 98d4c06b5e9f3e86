import type { UnknownAction } from '@reduxjs/toolkit';

import type { MediaEntry } from '@/types/library';
import type { KeyedMutex } from '@/utils/keyedMutex';

import type { AppThunk } from '../types';
import { selectMediaRecordById, selectSubtitleTracks } from './selectors';

/** Files per action. Each action copies the table of records, and a batch blocks the JS thread. */
const BATCH_SIZE = 100;

export interface FileOperationResult {
  failedIds: string[];
}

interface FileOperation {
  /** Changes the files of one entry; throws when it fails. */
  changeFiles(entry: MediaEntry): void;
  /** Builds the action that records the change for the ids that succeeded. */
  buildAction(ids: string[]): UnknownAction;
}

/** Callers pass sorted keys, so that two of them cannot deadlock. */
async function runExclusiveForAll(
  mutex: KeyedMutex,
  [firstKey, ...otherKeys]: string[],
  operation: () => void,
): Promise<void> {
  return firstKey === undefined
    ? operation()
    : mutex.runExclusive(firstKey, () =>
        runExclusiveForAll(mutex, otherKeys, operation),
      );
}

/** Changes the files and then the records of ids, and writes the state. Skips an id without a record. */
export const applyFileOperation =
  (
    ids: string[],
    { changeFiles, buildAction }: FileOperation,
  ): AppThunk<Promise<FileOperationResult>> =>
  async (dispatch, getState, { adapters, mediaFileMutex, flushState }) => {
    const failedIds: string[] = [];

    function tryChangeFiles(id: string): boolean {
      const mediaFile = selectMediaRecordById(getState(), id);
      if (!mediaFile) {
        return false;
      }
      try {
        const subtitleTracks = selectSubtitleTracks(getState(), id);
        changeFiles({ mediaFile, subtitleTracks });
        return true;
      } catch {
        failedIds.push(id);
        return false;
      }
    }

    const pendingIds = [...new Set(ids)].sort();
    while (pendingIds.length > 0) {
      const batchIds = pendingIds.splice(0, BATCH_SIZE);
      await runExclusiveForAll(mediaFileMutex, batchIds, () => {
        dispatch(buildAction(batchIds.filter(tryChangeFiles)));
      });
      await adapters.fileSystem.yieldToEventLoop();
    }
    await flushState();
    return { failedIds };
  };
