import { createSelector } from '@reduxjs/toolkit';

import {
  isTaskPending,
  isTaskUnfinished,
} from '@/services/downloads/taskState';
import type { DownloadTask } from '@/types/download';

import type { RootState } from '../types';
import type { ProgressById } from './progressSlice';
import { taskAdapter } from './slice';

/** Oldest first. */
export const selectAllTasks = taskAdapter.getSelectors(
  (state: RootState) => state.downloads,
).selectAll;

export const selectTaskById = (
  state: RootState,
  id: string,
): DownloadTask | undefined => state.downloads.entities[id];

export const selectProgressById = (state: RootState): ProgressById =>
  state.downloadProgress;

/** The queued, running and paused tasks, oldest first. */
export const selectUnfinishedTasks = createSelector([selectAllTasks], tasks =>
  tasks.filter(isTaskUnfinished),
);

/** The tasks that run, or will run without an action by the user. */
export const selectPendingTasks = createSelector(
  [selectUnfinishedTasks],
  tasks => tasks.filter(isTaskPending),
);

export const selectRunningTasks = createSelector(
  [selectUnfinishedTasks],
  tasks => tasks.filter(task => task.state === 'running'),
);

export const selectActiveTaskCount = (state: RootState): number =>
  selectPendingTasks(state).length;

export const selectPausedTaskCount = (state: RootState): number =>
  selectUnfinishedTasks(state).length - selectActiveTaskCount(state);

/** A private task has no record once it is completed or cancelled; a failed one can still be retried. */
const selectPrivateTasks = createSelector([selectAllTasks], tasks =>
  tasks.filter(task => task.isPrivate),
);

export const selectHasUnfinishedPrivateTask = (state: RootState): boolean =>
  selectPrivateTasks(state).length > 0;

export const selectPrivateTaskPageUrls = createSelector(
  [selectPrivateTasks],
  tasks => tasks.map(task => task.pageUrl),
);

export const selectNotificationPermission = (
  state: RootState,
): RootState['downloads']['notificationPermission'] =>
  state.downloads.notificationPermission;

export const selectFailedTasks = createSelector([selectAllTasks], tasks =>
  tasks.filter(task => task.state === 'failed'),
);
