import type { DeviceAdapters } from '@/types/adapters/device';
import type { CookieStore, DownloadAdapters } from '@/types/adapters/downloads';

import { createHttpFileTransfer } from '../httpFileTransfer';
import {
  createMemoryBackgroundWork,
  createMemoryNotifications,
  type MemoryBackgroundWork,
  type MemoryNotifications,
} from './notifications';
import { createMemoryNetwork, type RemoteFiles } from './remoteFiles';

interface MemoryCookieStore extends CookieStore {
  /** Sets the Cookie header for the host and port of url. */
  setCookieHeader(url: string, cookieHeader: string): void;
}

interface MemoryDownloadAdapters extends DownloadAdapters {
  cookieStore: MemoryCookieStore;
  notifications: MemoryNotifications;
  backgroundWork: MemoryBackgroundWork;
  remoteFiles: RemoteFiles;
}

function createMemoryCookieStore(): MemoryCookieStore {
  const headersByHost = new Map<string, string>();
  return {
    getCookieHeader: async url => headersByHost.get(new URL(url).host),
    setCookieHeader: (url, cookieHeader) =>
      headersByHost.set(new URL(url).host, cookieHeader),
    clearCookies: async () => headersByHost.clear(),
  };
}

export function createMemoryDownloadAdapters(
  device: DeviceAdapters,
): MemoryDownloadAdapters {
  const { remoteFiles, httpClient, transferClient } =
    createMemoryNetwork(device);
  return {
    remoteFiles,
    httpClient,
    cookieStore: createMemoryCookieStore(),
    fileTransfer: createHttpFileTransfer(transferClient, device),
    notifications: createMemoryNotifications(),
    backgroundWork: createMemoryBackgroundWork(),
  };
}
