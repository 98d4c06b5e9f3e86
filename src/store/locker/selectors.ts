import type { RootState } from '../types';

export const selectIsLockerOpen = (state: RootState): boolean =>
  state.locker.isOpen;

export const selectHasPin = (state: RootState): boolean => state.locker.hasPin;
