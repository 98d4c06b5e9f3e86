import { createSelector } from '@reduxjs/toolkit';

import { getResumePositionMs } from '@/services/playback/getResumePositionMs';
import type { MediaFile, SubtitleTrack, ViewOptions } from '@/types/library';

import { selectIsLockerOpen } from '../locker/selectors';
import type { RootState } from '../types';
import type { ImportDestination, ImportState } from './importSlice';

const MAX_CONTINUE_WATCHING_COUNT = 10;
const NO_TRACKS: SubtitleTrack[] = [];

const selectFilesById = (state: RootState): Record<string, MediaFile> =>
  state.library.filesById;

// The "record" selectors include locked files while the Locker is closed: screens must not use them.

export const selectMediaRecords = createSelector(
  [selectFilesById],
  (filesById): MediaFile[] => Object.values(filesById),
);

export const selectMediaRecordById = (
  state: RootState,
  id: string,
): MediaFile | undefined => selectFilesById(state)[id];

export const selectLockedMediaRecords = createSelector(
  [selectMediaRecords],
  (mediaFiles): MediaFile[] => mediaFiles.filter(file => file.locked),
);

function isMediaFileVisible(
  mediaFile: MediaFile,
  isLockerOpen: boolean,
): boolean {
  return !mediaFile.locked || isLockerOpen;
}

/** The files that a screen may show: locked ones only while the Locker is open. */
export const selectVisibleMediaFiles = createSelector(
  [selectMediaRecords, selectIsLockerOpen],
  (mediaFiles, isLockerOpen): MediaFile[] =>
    mediaFiles.filter(file => isMediaFileVisible(file, isLockerOpen)),
);

export function selectVisibleMediaFileById(
  state: RootState,
  id: string,
): MediaFile | undefined {
  const mediaFile = selectMediaRecordById(state, id);
  return mediaFile && isMediaFileVisible(mediaFile, selectIsLockerOpen(state))
    ? mediaFile
    : undefined;
}

export const selectLibraryFiles = createSelector(
  [selectVisibleMediaFiles],
  (mediaFiles): MediaFile[] => mediaFiles.filter(file => !file.locked),
);

/** Empty while the Locker is closed. */
export const selectLockerFiles = createSelector(
  [selectVisibleMediaFiles],
  (mediaFiles): MediaFile[] => mediaFiles.filter(file => file.locked),
);

/** The Library's partly watched videos, most recently played first. */
export const selectContinueWatchingFiles = createSelector(
  [selectLibraryFiles],
  (mediaFiles): MediaFile[] =>
    mediaFiles
      .filter(
        file =>
          file.kind === 'video' &&
          getResumePositionMs(file) > 0 &&
          !file.isMissing,
      )
      .sort((first, second) => getPlayedTimeMs(second) - getPlayedTimeMs(first))
      .slice(0, MAX_CONTINUE_WATCHING_COUNT),
);

function getPlayedTimeMs({ lastPlayedAt, createdAt }: MediaFile): number {
  return Date.parse(lastPlayedAt ?? createdAt);
}

export const selectSubtitleTracks = (
  state: RootState,
  mediaFileId: string,
): SubtitleTrack[] =>
  state.library.subtitleTracksByFileId[mediaFileId] ?? NO_TRACKS;

export const selectAllSubtitleTracks = (state: RootState): SubtitleTrack[] =>
  Object.values(state.library.subtitleTracksByFileId).flat();

export const selectViewOptions = (state: RootState): ViewOptions =>
  state.library.viewOptions;

export const selectImportState = (
  state: RootState,
  destination: ImportDestination,
): ImportState => state.mediaImport[destination];

export const selectIsAnyImportRunning = (state: RootState): boolean =>
  Object.values(state.mediaImport).some(({ isImporting }) => isImporting);
