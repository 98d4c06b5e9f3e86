import { combineReducers } from '@reduxjs/toolkit';

import { bookmarksReducer } from './bookmarks/slice';
import { browserReducer } from './browser/slice';
import { detectionReducer } from './detection/slice';
import { deviceReducer } from './device/slice';
import { downloadProgressReducer } from './downloads/progressSlice';
import { downloadsReducer } from './downloads/slice';
import { mediaImportReducer } from './library/importSlice';
import { libraryReducer } from './library/slice';
import { lockerReducer } from './locker/slice';
import { playbackCheckpointReducer } from './playback/checkpointSlice';
import { playbackReducer } from './playback/slice';
import { settingsReducer } from './settings/slice';

export const rootReducer = combineReducers({
  bookmarks: bookmarksReducer,
  browser: browserReducer,
  detection: detectionReducer,
  device: deviceReducer,
  downloadProgress: downloadProgressReducer,
  downloads: downloadsReducer,
  library: libraryReducer,
  locker: lockerReducer,
  mediaImport: mediaImportReducer,
  playback: playbackReducer,
  playbackCheckpoint: playbackCheckpointReducer,
  settings: settingsReducer,
});
