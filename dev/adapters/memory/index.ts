import { createMemoryAdAdapters } from './ads';
import { createMemoryBrowserAdapters } from './browser';
import {
  type ControlledDevice,
  createMemoryDeviceAdapters,
  type MemoryDeviceAdapters,
  type MemoryDeviceOptions,
} from './device';
import { createMemoryDownloadAdapters } from './downloads';
import { createMemoryLibraryAdapters } from './library';
import { createMemoryLockerAdapters } from './locker';
import { createMemoryPlaybackAdapters } from './playback';

type MemoryDomainAdapters = ReturnType<typeof createMemoryAdAdapters> &
  ReturnType<typeof createMemoryBrowserAdapters> &
  ReturnType<typeof createMemoryDownloadAdapters> &
  ReturnType<typeof createMemoryLibraryAdapters> &
  ReturnType<typeof createMemoryLockerAdapters> &
  ReturnType<typeof createMemoryPlaybackAdapters>;

/** The service adapters, each with the controls that tests need. */
export type MemoryAdapters = MemoryDeviceAdapters & MemoryDomainAdapters;

export function createMemoryDomainAdapters(
  device: ControlledDevice,
): MemoryDomainAdapters {
  return {
    ...createMemoryAdAdapters(),
    ...createMemoryBrowserAdapters(),
    ...createMemoryDownloadAdapters(device),
    ...createMemoryLibraryAdapters(device),
    ...createMemoryLockerAdapters(),
    ...createMemoryPlaybackAdapters(device),
  };
}

/** Creates in-memory service adapters. They import nothing from React Native. */
export function createMemoryAdapters(
  options?: MemoryDeviceOptions,
): MemoryAdapters {
  const device = createMemoryDeviceAdapters(options);
  return { ...device, ...createMemoryDomainAdapters(device) };
}
