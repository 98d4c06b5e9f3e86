// Must load before mediabunny, which reads the global TextDecoder once.
import './textDecoderPolyfill';

import type { Adapters } from '@/types/adapters';

import { createNativeAdAdapters } from './ads';
import { createNativeBrowserAdapters } from './browser';
import { createNativeDeviceAdapters } from './device';
import { createNativeDownloadAdapters } from './downloads';
import { createNativeLibraryAdapters } from './library';
import { createNativeLockerAdapters } from './locker';
import { createNativePlaybackAdapters } from './playback';

export function createNativeAdapters(): Adapters {
  const device = createNativeDeviceAdapters();
  return {
    ...device,
    ...createNativeAdAdapters(),
    ...createNativeBrowserAdapters(device),
    ...createNativeDownloadAdapters(device),
    ...createNativeLibraryAdapters(device),
    ...createNativeLockerAdapters(device),
    ...createNativePlaybackAdapters(device),
  };
}
