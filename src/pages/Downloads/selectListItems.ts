import { createSelector } from '@reduxjs/toolkit';

import {
  isTaskRetryable,
  isTaskUnfinished,
} from '@/services/downloads/taskState';
import { selectIsStorageReconciled } from '@/store/device/selectors';
import { selectAllTasks } from '@/store/downloads/selectors';
import type { DownloadTask } from '@/types/download';

export const COMPLETED_HEADER = 'completedHeader';

export type ListItem = DownloadTask | typeof COMPLETED_HEADER;

const getFinishTime = ({ finishedAt = '' }: DownloadTask): number =>
  Date.parse(finishedAt);

/** Unfinished tasks in queue order, then failed and cancelled ones, then completed ones, newest first. */
export const selectListItems = createSelector(
  [selectAllTasks, selectIsStorageReconciled],
  (tasks, isStorageReconciled): ListItem[] => {
    // Before reconciliation, a row may name a file whose move into the Locker was interrupted.
    if (!isStorageReconciled) {
      return tasks.filter(isTaskUnfinished);
    }
    const incompleteTasks = [
      ...tasks.filter(isTaskUnfinished),
      ...tasks.filter(isTaskRetryable),
    ];
    const completedTasks = tasks
      .filter(task => task.state === 'completed')
      .sort((first, second) => getFinishTime(second) - getFinishTime(first));
    return completedTasks.length > 0
      ? [...incompleteTasks, COMPLETED_HEADER, ...completedTasks]
      : incompleteTasks;
  },
);
