import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState, NetworkState } from '@/types/adapters/device';

interface DeviceState {
  network: NetworkState;
  /** The app's own finding on iOS, which does not report a network without internet. */
  reachability: 'reachable' | 'unknown' | 'unreachable';
  lifecycle: LifecycleState;
  /** True once the records have been compared with the disk after launch. */
  isStorageReconciled: boolean;
  isStateWriteFailing: boolean;
}

const initialState: DeviceState = {
  network: { isOnline: true, isWifi: false },
  reachability: 'reachable',
  lifecycle: 'active',
  isStorageReconciled: false,
  isStateWriteFailing: false,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<NetworkState>) {
      // Assigning fields keeps the object's identity when an event repeats the same values.
      Object.assign(state.network, action.payload);
      state.reachability = 'reachable';
    },
    connectionFailed(state) {
      if (state.network.isOnline && state.reachability === 'reachable') {
        state.reachability = 'unknown';
      }
    },
    reachabilityChecked(
      state,
      action: PayloadAction<{ isReachable: boolean }>,
    ) {
      state.reachability = action.payload.isReachable
        ? 'reachable'
        : 'unreachable';
    },
    lifecycleChanged(state, action: PayloadAction<LifecycleState>) {
      state.lifecycle = action.payload;
    },
    storageReconciled(state) {
      state.isStorageReconciled = true;
    },
    stateWriteFinished(state, action: PayloadAction<{ isWritten: boolean }>) {
      state.isStateWriteFailing = !action.payload.isWritten;
    },
  },
});

export const {
  networkChanged,
  connectionFailed,
  reachabilityChecked,
  lifecycleChanged,
  storageReconciled,
  stateWriteFinished,
} = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
