import {
  isTaskPending,
  isTaskRetryable,
  isTaskUnfinished,
} from '@/services/downloads/taskState';
import type { DownloadTask } from '@/types/download';

import type { AppThunk } from '../types';
import { selectAllTasks } from './selectors';
import { tasksRemoved, tasksUpdated } from './slice';

const NO_FAILURE: Partial<DownloadTask> = {
  errorCode: undefined,
  errorReason: undefined,
  shortfallBytes: undefined,
  finishedAt: undefined,
};

type TaskPredicate = (task: DownloadTask) => boolean;

// These thunks only change records; the controller starts, stops and cleans up to match them.

const updateTasks =
  (predicate: TaskPredicate, changes: Partial<DownloadTask>): AppThunk =>
  (dispatch, getState) => {
    const tasks = selectAllTasks(getState()).filter(predicate);
    dispatch(tasksUpdated(tasks.map(({ id }) => ({ ...changes, id }))));
  };

export const removeTasks =
  (predicate: TaskPredicate): AppThunk =>
  (dispatch, getState) => {
    const tasks = selectAllTasks(getState()).filter(predicate);
    dispatch(tasksRemoved(tasks.map(task => task.id)));
  };

const pauseTasks = (predicate: TaskPredicate): AppThunk =>
  updateTasks(task => isTaskPending(task) && predicate(task), {
    state: 'paused',
    pauseReason: 'user',
  });

export const resumeTasks = (predicate: TaskPredicate): AppThunk =>
  updateTasks(task => task.state === 'paused' && predicate(task), {
    state: 'queued',
    pauseReason: undefined,
  });

export const pauseDownload = (id: string): AppThunk =>
  pauseTasks(task => task.id === id);

export const pauseAllDownloads = (): AppThunk => pauseTasks(() => true);

export const resumeDownload = (id: string): AppThunk =>
  resumeTasks(task => task.id === id);

export const resumeAllDownloads = (): AppThunk => resumeTasks(() => true);

export const retryDownload = (id: string): AppThunk =>
  updateTasks(task => task.id === id && isTaskRetryable(task), {
    ...NO_FAILURE,
    state: 'queued',
  });

/** Turns each network failure since sinceMs into a pause that ends by itself. */
export const pauseNetworkFailures = (sinceMs: number): AppThunk =>
  updateTasks(
    ({ errorCode, finishedAt = '' }) =>
      errorCode === 'network' && Date.parse(finishedAt) >= sinceMs,
    { ...NO_FAILURE, state: 'paused', pauseReason: 'network' },
  );

/** A private task leaves no row. */
export const cancelDownload =
  (id: string): AppThunk =>
  dispatch => {
    dispatch(removeTasks(task => task.id === id && task.isPrivate));
    dispatch(
      updateTasks(task => task.id === id && isTaskUnfinished(task), {
        state: 'cancelled',
        pauseReason: undefined,
        bytesReceived: 0,
        resumeData: undefined,
        artworkPath: undefined,
        finishedAt: new Date().toISOString(),
      }),
    );
  };

/** Removes the row of a failed or cancelled task. */
export const removeDownload = (id: string): AppThunk =>
  removeTasks(task => task.id === id && isTaskRetryable(task));

export const clearCompletedDownloads = (): AppThunk =>
  removeTasks(task => task.state === 'completed');
