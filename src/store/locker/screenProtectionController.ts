import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { RootState, StartController } from '../types';
import { selectHasAccess, selectIsScreenProtected } from './selectors';
import { screenProtectionReleased } from './slice';

/** Longer than the transition in which a closed player is still drawn. */
const RELEASE_DELAY_MS = 1000;

/** The system takes the app switcher's snapshot after the app has left the foreground. */
const selectCanRelease = (state: RootState): boolean =>
  selectIsScreenProtected(state) &&
  !selectHasAccess(state) &&
  selectLifecycleState(state) === 'active';

/** Blocks screen capture from the start of access until the app shows a public screen again. */
export const startScreenProtectionController: StartController = (
  store,
  { adapters },
) => {
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function applyProtection(): void {
    adapters.screenProtection
      .setEnabled(selectIsScreenProtected(store.getState()))
      // Without a window nothing can be captured, and the next lifecycle change tries again.
      .catch(() => {});
  }

  function scheduleRelease(canRelease: boolean): void {
    clearTimeout(releaseTimer);
    if (canRelease) {
      releaseTimer = setTimeout(
        () => store.dispatch(screenProtectionReleased()),
        RELEASE_DELAY_MS,
      );
    }
  }

  const unsubscribeFunctions = [
    observeStore(store, selectIsScreenProtected, applyProtection),
    observeStore(store, selectLifecycleState, applyProtection),
    observeStore(store, selectCanRelease, scheduleRelease),
  ];
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(releaseTimer);
  };
};
