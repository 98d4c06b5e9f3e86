import { IMPORT_DIRECTORY } from '@/services/library/mediaPaths';
import {
  deleteExpiredShareCopies,
  SHARE_DIRECTORY,
} from '@/services/library/shareCopies';
import { tryCleanUp } from '@/services/library/tryCleanUp';

import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { readPendingInfo } from './readPendingInfo';

/** Deletes temporary copies and completes recovered records. Start it after reconciliation. */
export const startLibraryController: StartController = (store, context) => {
  const { fileSystem, gallery } = context.adapters;
  tryCleanUp(() => {
    fileSystem.deletePath(SHARE_DIRECTORY);
    fileSystem.deletePath(IMPORT_DIRECTORY);
    gallery.clearPickerCache();
  });

  const unsubscribe = observeStore(store, selectLifecycleState, () =>
    tryCleanUp(() => deleteExpiredShareCopies(fileSystem)),
  );
  const abortController = new AbortController();
  const infoCompletion = Promise.allSettled([
    store.dispatch(readPendingInfo(abortController.signal)),
  ]);

  return async () => {
    unsubscribe();
    abortController.abort();
    await infoCompletion;
  };
};
