import type { LifecycleState, NetworkState } from '@/types/adapters/device';

import type { RootState } from '../types';

export const selectNetworkState = (state: RootState): NetworkState =>
  state.device.network;

export const selectIsOnline = (state: RootState): boolean =>
  state.device.network.isOnline;

/** Like selectIsOnline, and also false while no host of a pending download responds. */
export const selectIsInternetReachable = (state: RootState): boolean =>
  selectIsOnline(state) && state.device.reachability !== 'unreachable';

export const selectNeedsReachabilityCheck = (state: RootState): boolean =>
  state.device.reachability !== 'reachable';

export const selectLifecycleState = (state: RootState): LifecycleState =>
  state.device.lifecycle;

export const selectIsStorageReconciled = (state: RootState): boolean =>
  state.device.isStorageReconciled;

export const selectIsStateWriteFailing = (state: RootState): boolean =>
  state.device.isStateWriteFailing;
