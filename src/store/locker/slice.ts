import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LockerStatus, LockerSummary, PinOperation } from '@/types/locker';

interface LockerState {
  status: LockerStatus;
  summary?: LockerSummary;
  isOpen: boolean;
  /** The one change to the secure store that the current screen may make. */
  authorizedOperation?: PinOperation;
  /** Increments when access ends, which invalidates a check still in progress. */
  sessionId: number;
  /** Increments on user input, which restarts the idle timeout. */
  activityCount: number;
  /** True while private content can be on screen or in the app switcher. */
  isScreenProtected: boolean;
}

const initialState: LockerState = {
  status: 'loading',
  isOpen: false,
  sessionId: 0,
  activityCount: 0,
  isScreenProtected: false,
};

function revokeAuthorization(state: LockerState): void {
  state.authorizedOperation = undefined;
  state.sessionId += 1;
}

const lockerSlice = createSlice({
  name: 'locker',
  initialState,
  reducers: {
    configLoaded(state, action: PayloadAction<LockerSummary | undefined>) {
      state.status = action.payload ? 'has_pin' : 'no_pin';
      state.summary = action.payload;
    },
    configLoadFailed(state) {
      state.status = 'unreadable';
      state.summary = undefined;
    },
    lockerOpened(state) {
      state.isOpen = true;
    },
    lockerClosed(state) {
      state.isOpen = false;
      revokeAuthorization(state);
    },
    operationAuthorized(state, action: PayloadAction<PinOperation>) {
      state.authorizedOperation = action.payload;
    },
    authorizationRevoked: revokeAuthorization,
    activityReported(state) {
      state.activityCount += 1;
    },
    screenProtectionChanged(state, action: PayloadAction<boolean>) {
      state.isScreenProtected = action.payload;
    },
  },
});

export const {
  configLoaded,
  configLoadFailed,
  lockerOpened,
  lockerClosed,
  operationAuthorized,
  authorizationRevoked,
  activityReported,
  screenProtectionChanged,
} = lockerSlice.actions;
export const lockerReducer = lockerSlice.reducer;
