import type { DeviceAdapters } from '@/types/adapters/device';
import type { DownloadAdapters } from '@/types/adapters/downloads';

import { createNativeCookieStore } from './cookieStore';
import { createDeferredWork } from './deferredWork';
import {
  createAndroidFileTransfer,
  createIosFileTransfer,
} from './fileTransfer';
import { createNativeHttpClient } from './httpClient';
import { createNativeNotifications } from './notifications';
import { createProgressService } from './progressService';

export function createNativeDownloadAdapters(
  device: DeviceAdapters,
): DownloadAdapters {
  const { platform, fileSystem } = device;
  return {
    httpClient: createNativeHttpClient(),
    cookieStore: createNativeCookieStore(),
    fileTransfer:
      platform === 'ios'
        ? createIosFileTransfer(fileSystem)
        : createAndroidFileTransfer(fileSystem),
    notifications: createNativeNotifications(platform),
    backgroundWork: {
      ...createProgressService(device),
      ...createDeferredWork(),
    },
  };
}
