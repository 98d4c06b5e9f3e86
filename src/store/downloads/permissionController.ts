import { ignoreRejection } from '@/utils/ignoreRejection';

import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { RootState, StartController } from '../types';
import {
  selectActiveTaskCount,
  selectNotificationPermission,
} from './selectors';
import { notificationPermissionRead } from './slice';

const selectIsDownloadingInForeground = (state: RootState): boolean =>
  selectActiveTaskCount(state) > 0 && selectLifecycleState(state) === 'active';

/** Asks for the notification permission at the first download, and then follows the system setting. */
export const startPermissionController: StartController = (
  store,
  { adapters: { notifications } },
) => {
  let isReading = false;

  async function readPermission(): Promise<void> {
    const state = store.getState();
    // Android's prompt itself takes the app out of the foreground and back.
    if (isReading || !selectIsDownloadingInForeground(state)) {
      return;
    }
    isReading = true;
    try {
      const isGranted = await (selectNotificationPermission(state) ===
      'unrequested'
        ? notifications.requestPermission()
        : notifications.hasPermission());
      store.dispatch(notificationPermissionRead({ isGranted }));
    } finally {
      isReading = false;
    }
  }

  ignoreRejection(readPermission());
  return observeStore(store, selectIsDownloadingInForeground, () =>
    ignoreRejection(readPermission()),
  );
};
