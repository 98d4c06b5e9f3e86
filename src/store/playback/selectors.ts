import { createSelector } from '@reduxjs/toolkit';

import { getAdjacentQueueId } from '@/services/playback/getAdjacentQueueId';
import type { MediaFile, SubtitleTrack } from '@/types/library';
import type {
  PlaybackFailure,
  PlaybackPosition,
  PlaybackSession,
  PlaybackStatus,
  RepeatMode,
} from '@/types/playback';

import {
  selectSubtitleTracks,
  selectVisibleMediaFileById,
} from '../library/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectPlaybackSession = (
  state: RootState,
): PlaybackSession | undefined => state.playback.session;

export const selectPlaybackStatus = (state: RootState): PlaybackStatus =>
  state.playback.status;

export const selectPositionMs = (state: RootState): number =>
  state.playback.positionMs;

export const selectCheckpoint = (
  state: RootState,
): PlaybackPosition | undefined => state.playbackCheckpoint.position;

export const selectDurationMs = (state: RootState): number =>
  state.playback.durationMs;

export const selectPlaybackSpeed = (state: RootState): number =>
  state.playback.speed;

export const selectRepeatMode = (state: RootState): RepeatMode =>
  state.playback.repeatMode;

export const selectIsPlayerOpen = (state: RootState): boolean =>
  selectPlaybackSession(state) !== undefined;

export const selectIsPlaying = (state: RootState): boolean =>
  selectPlaybackStatus(state) === 'playing';

export const selectIsMiniPlayerVisible = (state: RootState): boolean =>
  selectPlaybackSession(state)?.kind === 'audio';

export const selectCurrentMediaFileId = (
  state: RootState,
): string | undefined => selectPlaybackSession(state)?.mediaFileId;

export function selectCurrentMediaFile(
  state: RootState,
): MediaFile | undefined {
  const id = selectCurrentMediaFileId(state);
  return id === undefined ? undefined : selectVisibleMediaFileById(state, id);
}

export function selectCurrentSubtitleTrack(
  state: RootState,
): SubtitleTrack | undefined {
  const mediaFile = selectCurrentMediaFile(state);
  return (
    mediaFile &&
    selectSubtitleTracks(state, mediaFile.id).find(
      track => track.id === mediaFile.selectedSubtitleTrackId,
    )
  );
}

export function selectPlaybackFailure(
  state: RootState,
): PlaybackFailure | undefined {
  const status = selectPlaybackStatus(state);
  return status === 'missing' || status === 'unplayable' ? status : undefined;
}

/** Audio always continues in the background, video when the setting is on, and a locked file never. */
export function selectIsBackgroundPlayAllowed(state: RootState): boolean {
  const session = selectPlaybackSession(state);
  if (!session || session.locked) {
    return false;
  }
  return session.kind === 'audio' || selectSettings(state).backgroundPlay;
}

export const selectNextQueueId = createSelector(
  [selectPlaybackSession, selectRepeatMode],
  (session, repeatMode) =>
    session && getAdjacentQueueId(session, 1, repeatMode),
);

export const selectQueueIds = createSelector(
  [selectPlaybackSession],
  session => session?.queueIds ?? [],
);

export const selectQueueIndex = createSelector(
  [selectPlaybackSession],
  session => session?.queueIds.indexOf(session.mediaFileId) ?? 0,
);

/** Returns position 0 once the file has ended, and undefined without a session or after a failure. */
export function selectPositionToSave(
  state: RootState,
): PlaybackPosition | undefined {
  const mediaFileId = selectCurrentMediaFileId(state);
  if (mediaFileId === undefined || selectPlaybackFailure(state)) {
    return undefined;
  }
  const hasEnded = selectPlaybackStatus(state) === 'ended';
  return { mediaFileId, positionMs: hasEnded ? 0 : selectPositionMs(state) };
}
