import { loadLockerConfig } from '@/services/locker/configStorage';
import { clearPreviousInstallPin } from '@/services/locker/installMarker';
import type { LockerConfig, LockerSummary } from '@/types/locker';

import type { AppThunk } from '../types';
import { configLoaded, configLoadFailed, lockerClosed } from './slice';

function toSummary(config: LockerConfig): LockerSummary {
  const { pinLength, failedAttempts, lockoutUntil, recoveryQuestion } = config;
  return { pinLength, failedAttempts, lockoutUntil, recoveryQuestion };
}

function mirrorConfig(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      await clearPreviousInstallPin(adapters);
      const config = await loadLockerConfig(adapters);
      dispatch(configLoaded(config && toSummary(config)));
    } catch {
      dispatch(lockerClosed());
      dispatch(configLoadFailed());
    }
  };
}

/** Copies the non-secret fields of the secure store's config into the state. */
export function refreshLockerConfig(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { lockerConfigMutex }) =>
    lockerConfigMutex.runExclusive(() => dispatch(mirrorConfig()));
}

/** Runs updateConfig with exclusive use of the secure store, then refreshes the state. */
export function runConfigUpdate<Result>(
  updateConfig: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { lockerConfigMutex }) =>
    lockerConfigMutex.runExclusive(() =>
      updateConfig().finally(() => dispatch(mirrorConfig())),
    );
}
