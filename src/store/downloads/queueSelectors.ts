import { createSelector } from '@reduxjs/toolkit';

import {
  getQueueBlocker,
  type QueueBlocker,
} from '@/services/downloads/queuePolicy';
import { sumProgress } from '@/services/downloads/queueTotals';
import type { PhonePlatform } from '@/types/adapters/device';

import {
  selectIsInternetReachable,
  selectLifecycleState,
  selectNetworkState,
} from '../device/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';
import { selectPendingTasks, selectProgressById } from './selectors';

/** iOS suspends JavaScript soon after the app enters the background. */
export const selectIsSuspending = (
  state: RootState,
  platform: PhonePlatform,
): boolean =>
  platform === 'ios' && selectLifecycleState(state) === 'background';

export const selectQueueBlocker = (
  state: RootState,
  platform: PhonePlatform,
): QueueBlocker | undefined =>
  getQueueBlocker({
    isOnline: selectIsInternetReachable(state),
    isWifi: selectNetworkState(state).isWifi,
    wifiOnly: selectSettings(state).wifiOnly,
    isSuspending: selectIsSuspending(state, platform),
  });

export const selectQueueTotals = createSelector(
  [selectPendingTasks, selectProgressById],
  (tasks, progressById) =>
    sumProgress(tasks.map(task => progressById[task.id] ?? task)),
);
