import type {
  DeviceAdapters,
  LifecycleState,
  NetworkMonitor,
  NetworkState,
  PhonePlatform,
} from '@/types/adapters/device';

import {
  createObservableState,
  type ObservableState,
} from '../observableState';
import { createMemoryDecoderList } from './decoderList';
import { createMemoryFileSystem, type MemoryFileSystem } from './fileSystem';

/** A device whose lifecycle state other fakes can set. */
export interface ControlledDevice extends DeviceAdapters {
  appLifecycle: ObservableState<LifecycleState>;
}

export interface MemoryDeviceAdapters extends ControlledDevice {
  fileSystem: MemoryFileSystem;
  networkMonitor: NetworkMonitor & { setState(state: NetworkState): void };
}

export interface MemoryDeviceOptions {
  platform?: PhonePlatform;
  fileSystem?: MemoryFileSystem;
}

/** Models a phone in the foreground, on Wi-Fi. */
export function createMemoryDeviceAdapters({
  platform = 'android',
  fileSystem = createMemoryFileSystem(),
}: MemoryDeviceOptions = {}): MemoryDeviceAdapters {
  const network = createObservableState<NetworkState>({
    isOnline: true,
    isWifi: true,
  });
  return {
    platform,
    fileSystem,
    networkMonitor: { ...network, getState: async () => network.getState() },
    appLifecycle: createObservableState<LifecycleState>('active'),
    decoderList: createMemoryDecoderList(),
  };
}
