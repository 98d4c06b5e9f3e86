import type { LockerSummary } from '@/types/locker';

import { selectLifecycleState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { refreshLockerConfig } from './configThunks';
import { selectLockerSummary } from './selectors';

/** Reads the secure store at launch, when a lockout is due to end, and in the foreground. */
export const startConfigController: StartController = (
  store,
  { lockerConfigMutex },
) => {
  let lockoutTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshConfig(): void {
    void store.dispatch(refreshLockerConfig());
  }

  function scheduleLockoutEnd(summary: LockerSummary | undefined): void {
    clearTimeout(lockoutTimer);
    if (summary?.lockoutUntil) {
      const remainingMs = Date.parse(summary.lockoutUntil) - Date.now();
      lockoutTimer = setTimeout(refreshConfig, remainingMs);
    }
  }

  const unsubscribeFunctions = [
    observeStore(store, selectLockerSummary, scheduleLockoutEnd),
    // The clock may have been set, and iOS refuses a read while the phone is locked.
    observeStore(store, selectLifecycleState, lifecycleState => {
      if (lifecycleState === 'active') {
        refreshConfig();
      }
    }),
  ];
  refreshConfig();

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(lockoutTimer);
    return lockerConfigMutex.waitForUnlock();
  };
};
