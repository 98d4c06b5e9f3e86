import { Platform } from 'react-native';

import type { DeviceAdapters } from '@/types/adapters/device';

import { createNativeAppLifecycle } from './appLifecycle';
import { createAndroidDecoderList, createIosDecoderList } from './decoderList';
import { createNativeFileSystem } from './fileSystem';
import { createNativeNetworkMonitor } from './networkMonitor';

export function createNativeDeviceAdapters(): DeviceAdapters {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    fileSystem: createNativeFileSystem(),
    networkMonitor: createNativeNetworkMonitor(platform),
    appLifecycle: createNativeAppLifecycle(),
    decoderList:
      Platform.OS === 'ios'
        ? createIosDecoderList(Platform.Version)
        : createAndroidDecoderList(),
  };
}
