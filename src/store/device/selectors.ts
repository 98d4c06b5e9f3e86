import type { LifecycleState, NetworkState } from '@/types/adapters/device';

import type { RootState } from '../types';

export const selectNetworkState = (state: RootState): NetworkState =>
  state.device.network;

export const selectIsOnline = (state: RootState): boolean =>
  state.device.network.isOnline;

export const selectLifecycleState = (state: RootState): LifecycleState =>
  state.device.lifecycle;

export const selectIsStorageReconciled = (state: RootState): boolean =>
  state.device.isStorageReconciled;

export const selectIsStateWriteFailing = (state: RootState): boolean =>
  state.device.isStateWriteFailing;
