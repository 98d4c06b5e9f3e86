import { createDownloadEngine } from '@/services/downloads/downloadEngine';
import { planQueueTransitions } from '@/services/downloads/queuePolicy';
import { deleteUnusedTaskDirectories } from '@/services/downloads/taskDirectory';
import { isTaskUnfinished } from '@/services/downloads/taskState';
import { ignoreRejection } from '@/utils/ignoreRejection';

import {
  selectIsInternetReachable,
  selectLifecycleState,
  selectNetworkState,
} from '../device/selectors';
import { connectionFailed } from '../device/slice';
import { observeStore } from '../observeStore';
import { selectSettings } from '../settings/selectors';
import type { StartController } from '../types';
import { selectIsSuspending, selectQueueBlocker } from './queueSelectors';
import {
  selectAllTasks,
  selectTaskById,
  selectUnfinishedTasks,
} from './selectors';
import { tasksUpdated } from './slice';
import { createTaskRunner } from './taskRunner';

/** Applies the queue policy to the records, and the records to the engine and the disk. */
export const startQueueController: StartController = (store, { adapters }) => {
  const engine = createDownloadEngine(adapters, handleConnectionError);
  const runner = createTaskRunner(store, engine, syncQueue);
  let isStopped = false;

  function handleConnectionError(): void {
    // Android reports a lost internet connection by itself.
    if (adapters.platform === 'ios') {
      store.dispatch(connectionFailed());
    }
  }

  function isDirectoryUsed(taskId: string): boolean {
    const task = selectTaskById(store.getState(), taskId);
    const canContinue =
      task && (isTaskUnfinished(task) || task.state === 'failed');
    return canContinue || runner.hasRun(taskId);
  }

  function syncQueue(): void {
    if (isStopped) {
      return;
    }
    const state = store.getState();
    const transitions = planQueueTransitions(selectUnfinishedTasks(state), {
      maxParallel: selectSettings(state).maxParallel,
      blocker: selectQueueBlocker(state, adapters.platform),
      mergingTaskIds: runner.getMergingTaskIds(),
    });
    if (transitions.length > 0) {
      // The changed records call this function again.
      store.dispatch(tasksUpdated(transitions));
      return;
    }
    runner.syncRuns();
    engine.setSuspending(selectIsSuspending(state, adapters.platform));
    ignoreRejection(
      deleteUnusedTaskDirectories(adapters.fileSystem, isDirectoryUsed),
    );
  }

  const unsubscribeFunctions = [
    selectAllTasks,
    selectIsInternetReachable,
    selectLifecycleState,
    selectNetworkState,
    selectSettings,
  ].map(selectInput => observeStore<unknown>(store, selectInput, syncQueue));
  syncQueue();

  return async () => {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await runner.stopRuns();
    await deleteUnusedTaskDirectories(adapters.fileSystem, isDirectoryUsed);
  };
};
