import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { getRelocatedPath } from '@/services/library/mediaPaths';
import { createNameAllocator } from '@/services/library/names';
import type {
  MediaEntry,
  MediaFile,
  SubtitleTrack,
  ViewOptions,
} from '@/types/library';
import type { PlaybackPosition } from '@/types/playback';

interface LibraryState {
  filesById: Record<string, MediaFile>;
  /** Has a key only for a file that has had a track. */
  subtitleTracksByFileId: Record<string, SubtitleTrack[]>;
  viewOptions: ViewOptions;
}

export type MediaFileUpdate = Pick<MediaFile, 'id'> &
  Partial<Omit<MediaFile, 'locked' | 'path'>>;

const initialState: LibraryState = {
  filesById: {},
  subtitleTracksByFileId: {},
  viewOptions: {
    layout: 'grid',
    sortOrder: { key: 'date', isDescending: true },
  },
};

function updateMediaFile(state: LibraryState, update: MediaFileUpdate): void {
  const mediaFile = state.filesById[update.id];
  if (mediaFile) {
    Object.assign(mediaFile, update);
  }
}

/** Names are unique within the Library and within the Locker, so neither reveals the other's. */
function createDirectoryNameAllocator(
  state: LibraryState,
  locked: boolean,
): (name: string) => string {
  // current() avoids creating a draft of every record.
  const mediaFiles = Object.values(current(state.filesById));
  return createNameAllocator(
    mediaFiles.filter(file => file.locked === locked).map(file => file.name),
  );
}

function relocateMediaFile(
  state: LibraryState,
  mediaFile: MediaFile,
  locked: boolean,
): void {
  mediaFile.locked = locked;
  mediaFile.path = getRelocatedPath(mediaFile.path, locked);
  mediaFile.thumbnailPath &&= getRelocatedPath(mediaFile.thumbnailPath, locked);
  for (const track of state.subtitleTracksByFileId[mediaFile.id] ?? []) {
    track.path = getRelocatedPath(track.path, locked);
  }
}

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    mediaFilesAdded(state, action: PayloadAction<MediaEntry[]>) {
      const allocateLibraryName = createDirectoryNameAllocator(state, false);
      const allocateLockerName = createDirectoryNameAllocator(state, true);
      for (const { mediaFile, subtitleTracks } of action.payload) {
        const name = mediaFile.locked
          ? allocateLockerName(mediaFile.name)
          : allocateLibraryName(mediaFile.name);
        state.filesById[mediaFile.id] = { ...mediaFile, name };
        if (subtitleTracks.length > 0) {
          state.subtitleTracksByFileId[mediaFile.id] = subtitleTracks;
        }
      }
    },
    mediaFilesUpdated(state, action: PayloadAction<MediaFileUpdate[]>) {
      action.payload.forEach(update => updateMediaFile(state, update));
    },
    mediaFilesMoved(
      state,
      action: PayloadAction<{ ids: string[]; locked: boolean }>,
    ) {
      const { ids, locked } = action.payload;
      const allocateName = createDirectoryNameAllocator(state, locked);
      for (const id of ids) {
        const mediaFile = state.filesById[id];
        if (mediaFile && mediaFile.locked !== locked) {
          mediaFile.name = allocateName(mediaFile.name);
          relocateMediaFile(state, mediaFile, locked);
        }
      }
    },
    mediaFilesRemoved(state, action: PayloadAction<string[]>) {
      for (const id of action.payload) {
        delete state.filesById[id];
        delete state.subtitleTracksByFileId[id];
      }
    },
    playbackPositionSaved: {
      prepare: (position: PlaybackPosition) => ({
        payload: { ...position, playedAt: new Date().toISOString() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<PlaybackPosition & { playedAt: string }>,
      ) {
        updateMediaFile(state, {
          id: payload.mediaFileId,
          lastPositionMs: Math.round(payload.positionMs),
          lastPlayedAt: payload.playedAt,
        });
      },
    },
    subtitleTrackAttached(state, action: PayloadAction<SubtitleTrack>) {
      const { id, mediaFileId } = action.payload;
      state.subtitleTracksByFileId[mediaFileId] ??= [];
      state.subtitleTracksByFileId[mediaFileId].push(action.payload);
      updateMediaFile(state, { id: mediaFileId, selectedSubtitleTrackId: id });
    },
    subtitleTrackSelected(
      state,
      { payload }: PayloadAction<{ mediaFileId: string; trackId?: string }>,
    ) {
      updateMediaFile(state, {
        id: payload.mediaFileId,
        selectedSubtitleTrackId: payload.trackId,
      });
    },
    subtitleTrackRemoved(state, action: PayloadAction<SubtitleTrack>) {
      const { id, mediaFileId } = action.payload;
      const tracks = state.subtitleTracksByFileId[mediaFileId];
      state.subtitleTracksByFileId[mediaFileId] = tracks.filter(
        track => track.id !== id,
      );
      const mediaFile = state.filesById[mediaFileId];
      if (mediaFile.selectedSubtitleTrackId === id) {
        delete mediaFile.selectedSubtitleTrackId;
      }
    },
    viewOptionsChanged(state, action: PayloadAction<Partial<ViewOptions>>) {
      Object.assign(state.viewOptions, action.payload);
    },
  },
});

export const {
  mediaFilesAdded,
  mediaFilesUpdated,
  mediaFilesMoved,
  mediaFilesRemoved,
  playbackPositionSaved,
  subtitleTrackAttached,
  subtitleTrackSelected,
  subtitleTrackRemoved,
  viewOptionsChanged,
} = librarySlice.actions;
export const libraryReducer = librarySlice.reducer;
