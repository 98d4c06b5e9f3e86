import { buildPlayerSource } from '@/services/playback/buildPlayerSource';
import { getAdjacentQueueId } from '@/services/playback/getAdjacentQueueId';
import { getResumePositionMs } from '@/services/playback/getResumePositionMs';
import type { MediaFile } from '@/types/library';
import type { PlaybackSession } from '@/types/playback';

import { selectVisibleMediaFileById } from '../library/selectors';
import { playbackPositionSaved } from '../library/slice';
import type { AppThunk, RootState } from '../types';
import {
  selectNextQueueId,
  selectPlaybackFailure,
  selectPlaybackSession,
  selectPositionMs,
  selectPositionToSave,
  selectRepeatMode,
} from './selectors';
import { fileStarted, queueChanged, sessionEnded } from './slice';
import {
  resumePlayback,
  savePosition,
  seekToPosition,
} from './transportThunks';

/** Past this position, Previous restarts the current file. */
const RESTART_THRESHOLD_MS = 3000;

/** Returns the queueIds whose files are visible and belong in session. Only the current file may be missing. */
function filterQueueIds(
  state: RootState,
  { queueIds, mediaFileId, kind, locked }: PlaybackSession,
): string[] {
  return queueIds.filter(id => {
    const mediaFile = selectVisibleMediaFileById(state, id);
    return (
      mediaFile?.kind === kind &&
      mediaFile.locked === locked &&
      (id === mediaFileId || !mediaFile.isMissing)
    );
  });
}

function buildSession(
  { id, kind, locked }: MediaFile,
  queueIds: string[],
): PlaybackSession {
  return { mediaFileId: id, kind, locked, queueIds };
}

const startFile =
  (mediaFile: MediaFile, queueIds: string[], positionMs: number): AppThunk =>
  (dispatch, _getState, { adapters: { fileSystem, mediaPlayer } }) => {
    const session = buildSession(mediaFile, queueIds);
    const { durationMs } = mediaFile;
    dispatch(fileStarted({ session, positionMs, durationMs }));
    mediaPlayer.playSource(
      buildPlayerSource(fileSystem, mediaFile, positionMs),
    );
  };

export const endSession =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    if (!selectPlaybackSession(getState())) {
      return;
    }
    const position = selectPositionToSave(getState());
    adapters.mediaPlayer.releasePlayer();
    // The session ends first, because saving changes the library, which runs dropUnavailableFiles.
    dispatch(sessionEnded());
    if (position) {
      dispatch(playbackPositionSaved(position));
    }
  };

/** Does nothing when another file has replaced mediaFileId. */
export const endVideoSession =
  (mediaFileId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectPlaybackSession(getState())?.mediaFileId === mediaFileId) {
      dispatch(endSession());
    }
  };

/** Plays a visible file from its saved position. For audio, the audio files among listedIds become the queue. */
export const startSession =
  (id: string, listedIds: string[] = []): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const mediaFile = selectVisibleMediaFileById(state, id);
    if (!mediaFile) {
      return;
    }
    const hasQueue = mediaFile.kind === 'audio' && listedIds.includes(id);
    const queueIds = hasQueue
      ? filterQueueIds(state, buildSession(mediaFile, listedIds))
      : [id];
    const isCurrentFile = selectPlaybackSession(state)?.mediaFileId === id;
    if (isCurrentFile && !selectPlaybackFailure(state)) {
      dispatch(queueChanged(queueIds));
      dispatch(resumePlayback());
    } else {
      dispatch(endSession());
      dispatch(startFile(mediaFile, queueIds, getResumePositionMs(mediaFile)));
    }
  };

export const retryPlayback = (): AppThunk => (dispatch, getState) => {
  const session = selectPlaybackSession(getState());
  if (session) {
    dispatch(startSession(session.mediaFileId, session.queueIds));
  }
};

/** Plays a file of the current queue from its start. */
export const playQueueItem =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const session = selectPlaybackSession(getState());
    const mediaFile = selectVisibleMediaFileById(getState(), id);
    if (session && mediaFile) {
      dispatch(savePosition());
      dispatch(startFile(mediaFile, session.queueIds, 0));
    }
  };

export const playNextItem = (): AppThunk => (dispatch, getState) => {
  const nextId = selectNextQueueId(getState());
  if (nextId !== undefined) {
    dispatch(playQueueItem(nextId));
  }
};

export const playPreviousItem = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const session = selectPlaybackSession(state);
  const previousId =
    session && getAdjacentQueueId(session, -1, selectRepeatMode(state));
  const restartsFile =
    previousId === undefined || selectPositionMs(state) > RESTART_THRESHOLD_MS;
  dispatch(restartsFile ? seekToPosition(0) : playQueueItem(previousId));
};

/** Drops deleted, moved and relocked files from the queue; ends the session if the current file is one. */
export const dropUnavailableFiles = (): AppThunk => (dispatch, getState) => {
  const session = selectPlaybackSession(getState());
  if (!session) {
    return;
  }
  const queueIds = filterQueueIds(getState(), session);
  if (!queueIds.includes(session.mediaFileId)) {
    dispatch(endSession());
  } else if (queueIds.length < session.queueIds.length) {
    dispatch(queueChanged(queueIds));
  }
};
