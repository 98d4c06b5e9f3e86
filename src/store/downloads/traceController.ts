import { ignoreRejection } from '@/utils/ignoreRejection';

import {
  selectLibraryFiles,
  selectLockedMediaRecords,
} from '../library/selectors';
import { observeStore } from '../observeStore';
import type { RootState, StartController } from '../types';
import { removeHiddenTasks } from './reconcileTasks';
import { dismissStaleNotifications } from './resultNotifications';
import { selectFailedTasks, selectPrivateTaskPageUrls } from './selectors';

/** Removes the rows and notifications of locked and deleted files: at launch, then as files change. */
export const startTraceController: StartController = store => {
  function dismissNotifications(): void {
    ignoreRejection(store.dispatch(dismissStaleNotifications()));
  }

  function removeTraces(): void {
    store.dispatch(removeHiddenTasks());
    dismissNotifications();
  }

  const observeCount = (
    selectItems: (state: RootState) => unknown[],
    onChange: () => void,
  ): (() => void) =>
    observeStore(store, state => selectItems(state).length, onChange);

  removeTraces();
  const unsubscribeFunctions = [
    observeCount(selectLockedMediaRecords, removeTraces),
    observeCount(selectPrivateTaskPageUrls, removeTraces),
    observeCount(selectLibraryFiles, dismissNotifications),
    observeCount(selectFailedTasks, dismissNotifications),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
