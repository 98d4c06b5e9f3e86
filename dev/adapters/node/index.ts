import { setMaxListeners } from 'node:events';

import type { FileSystem } from '@/types/adapters/fileSystem';

import { createHttpFileTransfer } from '../httpFileTransfer';
import { createMemoryDomainAdapters, type MemoryAdapters } from '../memory';
import { createMemoryDeviceAdapters } from '../memory/device';
import { createNodeFileSystem } from './fileSystem';
import { createNodeHttpClient } from './httpClient';

type NodeAdapters = Omit<MemoryAdapters, 'fileSystem'> & {
  fileSystem: FileSystem;
};

/** Models an Android phone with real HTTP, and real files below rootDirectory. */
export function createNodeAdapters(rootDirectory: string): NodeAdapters {
  // Node warns about a leak above 10 listeners; a task has one on its signal per connection.
  setMaxListeners(0);
  const device = {
    ...createMemoryDeviceAdapters(),
    fileSystem: createNodeFileSystem(rootDirectory),
  };
  const httpClient = createNodeHttpClient();
  return {
    ...device,
    ...createMemoryDomainAdapters(device),
    httpClient,
    fileTransfer: createHttpFileTransfer(httpClient, device),
  };
}
