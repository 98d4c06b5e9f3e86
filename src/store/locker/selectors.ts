import type { LockerStatus, LockerSummary, PinOperation } from '@/types/locker';

import { selectLifecycleState } from '../device/selectors';
import type { RootState } from '../types';

export const selectLockerStatus = (state: RootState): LockerStatus =>
  state.locker.status;

export const selectLockerSummary = (
  state: RootState,
): LockerSummary | undefined => state.locker.summary;

export const selectHasPin = (state: RootState): boolean =>
  state.locker.status === 'has_pin';

export const selectHasRecoveryQuestion = (state: RootState): boolean =>
  state.locker.summary?.recoveryQuestion !== undefined;

export const selectIsLockerOpen = (state: RootState): boolean =>
  state.locker.isOpen;

export const selectAuthorizedOperation = (
  state: RootState,
): PinOperation | undefined => state.locker.authorizedOperation;

/** True while the Locker is open or a PIN operation is authorized. */
export const selectHasAccess = (state: RootState): boolean =>
  state.locker.isOpen || state.locker.authorizedOperation !== undefined;

export const selectLockerSessionId = (state: RootState): number =>
  state.locker.sessionId;

export const selectActivityCount = (state: RootState): number =>
  state.locker.activityCount;

export const selectIsScreenProtected = (state: RootState): boolean =>
  state.locker.isScreenProtected;

export const selectIsScreenCovered = (state: RootState): boolean =>
  state.locker.isScreenProtected && selectLifecycleState(state) !== 'active';
