import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type {
  NetworkMonitor,
  NetworkState,
  PhonePlatform,
} from '@/types/adapters/device';

export function createNativeNetworkMonitor(
  platform: PhonePlatform,
): NetworkMonitor {
  // NetInfo's own reachability check would request a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  function toNetworkState({
    type,
    isConnected,
    isInternetReachable,
  }: NetInfoState): NetworkState {
    // Without that check, only Android reports reachability; on iOS it is always false,
    // and the download queue's reachabilityController finds out instead.
    const isUnreachable =
      platform === 'android' && isInternetReachable === false;
    return {
      isOnline: isConnected !== false && !isUnreachable,
      isWifi: type === 'wifi' || type === 'ethernet',
    };
  }

  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
