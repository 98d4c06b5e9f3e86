import type { StartController } from '../types';
import { startAutoResumeController } from './autoResumeController';
import { startBackgroundController } from './backgroundController';
import { startPermissionController } from './permissionController';
import { startQueueController } from './queueController';
import { startReachabilityController } from './reachabilityController';
import { completeSavedTasks } from './reconcileTasks';
import { startTraceController } from './traceController';

/** Must start after the library is reconciled with the disk. */
export const startDownloadController: StartController = (store, context) => {
  store.dispatch(completeSavedTasks());
  const stopFunctions = [
    startTraceController,
    startAutoResumeController,
    startReachabilityController,
    startQueueController,
    startBackgroundController,
    startPermissionController,
  ].map(startController => startController(store, context));

  return async () => {
    await Promise.all(stopFunctions.map(stopController => stopController()));
  };
};
