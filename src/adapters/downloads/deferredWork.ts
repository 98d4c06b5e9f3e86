import { Mutex } from 'async-mutex';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundWork } from '@/types/adapters/downloads';

const TASK_NAME = 'resume-downloads';
const MINIMUM_INTERVAL_MINUTES = 15;

type DeferredWorkHandler = () => Promise<void>;

/** Must be called while the bundle loads: a launch for deferred work mounts no screen. */
export function createDeferredWork(): Pick<
  BackgroundWork,
  'setDeferredWorkEnabled' | 'setDeferredWorkHandler'
> {
  const mutex = new Mutex();
  let resolveHandler: (handler: DeferredWorkHandler) => void;
  const pendingHandler = new Promise<DeferredWorkHandler>(resolve => {
    resolveHandler = resolve;
  });

  TaskManager.defineTask(TASK_NAME, async () => {
    // The system can call this before the store has loaded.
    const runHandler = await pendingHandler;
    await runHandler();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  return {
    setDeferredWorkHandler: handler => resolveHandler(handler),
    setDeferredWorkEnabled: isEnabled =>
      mutex.runExclusive(() =>
        isEnabled
          ? BackgroundTask.registerTaskAsync(TASK_NAME, {
              minimumInterval: MINIMUM_INTERVAL_MINUTES,
            })
          : BackgroundTask.unregisterTaskAsync(TASK_NAME),
      ),
  };
}
