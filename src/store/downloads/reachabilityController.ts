import { isAnyHostReachable } from '@/services/http/isAnyHostReachable';
import { throwIfAborted } from '@/utils/abort';
import { ignoreRejection } from '@/utils/ignoreRejection';
import { waitForDelay } from '@/utils/waitForDelay';

import { selectCommittedUrl } from '../browser/selectors';
import { selectNeedsReachabilityCheck } from '../device/selectors';
import { reachabilityChecked } from '../device/slice';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { selectPendingTasks } from './selectors';

const CHECK_INTERVAL_MS = 2000;

/**
 * Tells a lost internet connection from a failing server on iOS, which reports neither. It asks
 * only hosts that the user has chosen: those of the pending tasks, their pages and the open page.
 */
export const startReachabilityController: StartController = (
  store,
  { adapters },
) => {
  let controller: AbortController | undefined;

  async function isInternetReachable(signal: AbortSignal): Promise<boolean> {
    const tasks = selectPendingTasks(store.getState());
    const urls = [
      ...tasks.flatMap(task => [task.sourceUrl, task.pageUrl]),
      selectCommittedUrl(store.getState()),
    ];
    // Without a pending task, nothing depends on the answer, and the next task must be able to start.
    return (
      tasks.length === 0 ||
      isAnyHostReachable(adapters.httpClient, urls, signal)
    );
  }

  async function checkUntilAborted(signal: AbortSignal): Promise<void> {
    while (true) {
      const isReachable = await isInternetReachable(signal);
      throwIfAborted(signal);
      store.dispatch(reachabilityChecked({ isReachable }));
      await waitForDelay(CHECK_INTERVAL_MS, signal);
    }
  }

  const unsubscribe = observeStore(
    store,
    selectNeedsReachabilityCheck,
    needsCheck => {
      controller?.abort();
      if (needsCheck) {
        controller = new AbortController();
        ignoreRejection(checkUntilAborted(controller.signal));
      }
    },
  );
  return () => {
    unsubscribe();
    controller?.abort();
  };
};
