import type { AdAdapters } from './ads';
import type { BrowserAdapters, BrowserViews } from './browser';
import type { DeviceAdapters } from './device';
import type { DownloadAdapters } from './downloads';
import type { LibraryAdapters } from './library';
import type { LockerAdapters } from './locker';
import type { PlaybackAdapters, PlaybackViews } from './playback';

/** The adapters that the store uses. None is a React component, so they also run on Node. */
export type ServiceAdapters = AdAdapters &
  BrowserAdapters &
  DeviceAdapters &
  DownloadAdapters &
  LibraryAdapters &
  LockerAdapters &
  PlaybackAdapters;

/** Everything that an entry point passes to createApp. */
export type Adapters = ServiceAdapters & BrowserViews & PlaybackViews;
