import { createSelector } from '@reduxjs/toolkit';

import {
  BLOCKER_LABELS,
  formatSpeed,
  getTaskTitle,
} from '@/services/downloads/text/progressText';
import type { ProgressNotification } from '@/types/adapters/downloads';
import { formatCount, formatTimeLeft, joinMetadata } from '@/utils/format';

import { selectQueueBlocker, selectQueueTotals } from './queueSelectors';
import { selectPendingTasks, selectProgressById } from './selectors';

/** The content of the ongoing notification; undefined when no task is pending. */
export const selectProgressNotification = createSelector(
  [
    selectPendingTasks,
    selectProgressById,
    selectQueueTotals,
    selectQueueBlocker,
  ],
  (tasks, progressById, totals, blocker): ProgressNotification | undefined => {
    if (tasks.length === 0) {
      return undefined;
    }
    const title =
      tasks.length === 1
        ? getTaskTitle(tasks[0])
        : formatCount(tasks.length, 'download');
    if (
      tasks.every(({ id }) => progressById[id]?.mergeFraction !== undefined)
    ) {
      return { title, body: 'Merging' };
    }

    const { fraction, speedBps, remainingMs } = totals;
    const percent = fraction && Math.floor(fraction * 100);
    const status = joinMetadata(
      percent ? `${percent}%` : 'Downloading',
      speedBps > 0 && formatSpeed(speedBps),
      remainingMs !== undefined && formatTimeLeft(remainingMs),
    );
    return { title, body: blocker ? BLOCKER_LABELS[blocker] : status, percent };
  },
);
