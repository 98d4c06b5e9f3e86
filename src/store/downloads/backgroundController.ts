import type { ProgressNotification } from '@/types/adapters/downloads';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { RootState, StartController } from '../types';
import { waitForState } from '../waitForState';
import { selectPendingTasks, selectRunningTasks } from './selectors';
import { selectProgressNotification } from './selectProgressNotification';

const selectHasPendingTask = (state: RootState): boolean =>
  selectPendingTasks(state).length > 0;

/** Keeps the process running while any task is pending: through retries, merges and waits for the network. */
export const startBackgroundController: StartController = (
  store,
  { adapters, flushState },
) => {
  const { backgroundWork, platform } = adapters;
  const selectNotification = (
    state: RootState,
  ): ProgressNotification | undefined =>
    selectProgressNotification(state, platform);

  function updateProgress(): void {
    const notification = selectNotification(store.getState());
    ignoreRejection(
      notification
        ? backgroundWork.showProgress(notification)
        : backgroundWork.stopProgress(),
    );
  }

  function updateDeferredWork(hasPendingTask: boolean): void {
    ignoreRejection(backgroundWork.setDeferredWorkEnabled(hasPendingTask));
  }

  // The launch itself resumes the queue; the handler only keeps that launch alive.
  backgroundWork.setDeferredWorkHandler(async () => {
    await waitForState(store, state => selectRunningTasks(state).length === 0);
    await flushState();
  });

  updateProgress();
  updateDeferredWork(selectHasPendingTask(store.getState()));
  const unsubscribeFunctions = [
    observeStore(store, selectNotification, updateProgress),
    // The service can start only in the foreground.
    observeStore(store, selectLifecycleState, updateProgress),
    observeStore(store, selectHasPendingTask, updateDeferredWork),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
