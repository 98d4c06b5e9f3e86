import { IDLE_TIMEOUT_MS } from '@/constants/locker';

import { selectLifecycleState } from '../device/selectors';
import { selectMediaRecordById } from '../library/selectors';
import { observeStore } from '../observeStore';
import {
  selectCurrentMediaFileId,
  selectIsPlaying,
} from '../playback/selectors';
import type { RootState, StartController } from '../types';
import { selectActivityCount, selectHasAccess } from './selectors';
import { lockerClosed } from './slice';

function selectIsLockedFilePlaying(state: RootState): boolean {
  const mediaFileId = selectCurrentMediaFileId(state);
  return (
    mediaFileId !== undefined &&
    selectIsPlaying(state) &&
    selectMediaRecordById(state, mediaFileId)?.locked === true
  );
}

const selectCanTimeOut = (state: RootState): boolean =>
  selectHasAccess(state) && !selectIsLockedFilePlaying(state);

/** Ends access when the app enters the background or stays idle. */
export const startRelockController: StartController = store => {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    if (selectCanTimeOut(store.getState())) {
      idleTimer = setTimeout(
        () => store.dispatch(lockerClosed()),
        IDLE_TIMEOUT_MS,
      );
    }
  }

  const unsubscribeFunctions = [
    observeStore(store, selectCanTimeOut, restartIdleTimer),
    observeStore(store, selectActivityCount, restartIdleTimer),
    observeStore(store, selectLifecycleState, lifecycleState => {
      if (lifecycleState === 'background') {
        store.dispatch(lockerClosed());
      }
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(idleTimer);
  };
};
