import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState, NetworkState } from '@/types/adapters/device';

interface DeviceState {
  network: NetworkState;
  lifecycle: LifecycleState;
  /** True once the records have been compared with the disk after launch. */
  isStorageReconciled: boolean;
  isStateWriteFailing: boolean;
}

const initialState: DeviceState = {
  network: { isOnline: true, isWifi: false },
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
  lifecycleChanged,
  storageReconciled,
  stateWriteFinished,
} = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
