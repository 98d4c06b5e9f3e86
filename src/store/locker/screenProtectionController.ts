import { ignoreRejection } from '@/utils/ignoreRejection';

import { selectHasVisitedPrivateSource } from '../browser/privacySelectors';
import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { RootState, StartController } from '../types';
import { selectHasAccess, selectIsScreenProtected } from './selectors';
import { screenProtectionChanged } from './slice';

/** Longer than the transition in which a closed player is still drawn. */
const RELEASE_DELAY_MS = 1000;

const selectHasPrivateContent = (state: RootState): boolean =>
  selectHasAccess(state) || selectHasVisitedPrivateSource(state);

/** The system takes the app switcher's snapshot after the app has left the foreground. */
const selectCanRelease = (state: RootState): boolean =>
  selectIsScreenProtected(state) &&
  !selectHasPrivateContent(state) &&
  selectLifecycleState(state) === 'active';

/** Blocks screen capture for the Locker, the PIN forms and a locked file's source page. */
export const startScreenProtectionController: StartController = (
  store,
  { adapters },
) => {
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function applyProtection(): void {
    const isEnabled = selectIsScreenProtected(store.getState());
    // Without a window nothing can be captured, and the next lifecycle change tries again.
    ignoreRejection(adapters.screenProtection.setEnabled(isEnabled));
  }

  function scheduleRelease(canRelease: boolean): void {
    clearTimeout(releaseTimer);
    if (canRelease) {
      releaseTimer = setTimeout(
        () => store.dispatch(screenProtectionChanged(false)),
        RELEASE_DELAY_MS,
      );
    }
  }

  const unsubscribeFunctions = [
    observeStore(store, selectHasPrivateContent, hasPrivateContent => {
      if (hasPrivateContent) {
        store.dispatch(screenProtectionChanged(true));
      }
    }),
    observeStore(store, selectIsScreenProtected, applyProtection),
    observeStore(store, selectLifecycleState, applyProtection),
    observeStore(store, selectCanRelease, scheduleRelease),
  ];
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(releaseTimer);
  };
};
