import { getAdjacentQueueId } from '@/services/playback/getAdjacentQueueId';
import type { PlayerEvent } from '@/types/adapters/playback';
import type { MediaFile } from '@/types/library';

import { selectLifecycleState } from '../device/selectors';
import type { AppThunk } from '../types';
import { checkpointSaved } from './checkpointSlice';
import {
  selectCheckpoint,
  selectCurrentMediaFile,
  selectIsPlaying,
  selectNextQueueId,
  selectPlaybackFailure,
  selectPlaybackSession,
  selectPlaybackSpeed,
  selectPlaybackStatus,
  selectRepeatMode,
} from './selectors';
import { playQueueItem } from './sessionThunks';
import { durationLoaded, positionChanged, statusChanged } from './slice';
import {
  commitCheckpoint,
  resumePlayback,
  savePosition,
} from './transportThunks';

const CHECKPOINT_INTERVAL_MS = 10_000;

/** Saves a checkpoint by distance played instead of by a timer, which Android stops in the background. */
const updatePosition =
  ({ id, lastPositionMs }: MediaFile, positionMs: number): AppThunk =>
  (dispatch, getState) => {
    if (selectPlaybackStatus(getState()) === 'ended') {
      return;
    }
    dispatch(positionChanged(positionMs));
    const savedPositionMs =
      selectCheckpoint(getState())?.positionMs ?? lastPositionMs;
    const saveDistanceMs =
      CHECKPOINT_INTERVAL_MS * selectPlaybackSpeed(getState());
    if (Math.abs(positionMs - savedPositionMs) >= saveDistanceMs) {
      dispatch(checkpointSaved({ mediaFileId: id, positionMs }));
    }
  };

const updatePlaying =
  (isPlaying: boolean): AppThunk =>
  (dispatch, getState) => {
    if (isPlaying) {
      dispatch(statusChanged('playing'));
    } else if (selectIsPlaying(getState())) {
      dispatch(statusChanged('paused'));
      dispatch(savePosition());
    }
  };

const finishFile =
  ({ kind }: MediaFile): AppThunk =>
  (dispatch, getState, { adapters }) => {
    dispatch(statusChanged('ended'));
    dispatch(savePosition());
    const nextId = selectNextQueueId(getState());
    if (kind === 'audio' && selectRepeatMode(getState()) === 'one') {
      dispatch(resumePlayback());
    } else if (kind === 'audio' && nextId !== undefined) {
      dispatch(playQueueItem(nextId));
    } else {
      // Otherwise ExoPlayer resumes at the next seek.
      adapters.mediaPlayer.pausePlayback();
    }
  };

/** In the background nobody can read the failure, so the queue continues, at most to its end. */
const reportFailure =
  ({ path }: MediaFile): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const isMissing = adapters.fileSystem.getFileSize(path) === undefined;
    dispatch(statusChanged(isMissing ? 'missing' : 'unplayable'));
    dispatch(commitCheckpoint());
    const session = selectPlaybackSession(getState());
    const nextId = session && getAdjacentQueueId(session, 1, 'off');
    if (nextId !== undefined && selectLifecycleState(getState()) !== 'active') {
      dispatch(playQueueItem(nextId));
    }
  };

export const receivePlayerEvent =
  (event: PlayerEvent): AppThunk =>
  (dispatch, getState) => {
    const mediaFile = selectCurrentMediaFile(getState());
    if (!mediaFile || selectPlaybackFailure(getState())) {
      return;
    }
    switch (event.type) {
      case 'durationLoaded':
        dispatch(durationLoaded(event.durationMs));
        break;
      case 'positionChanged':
        dispatch(updatePosition(mediaFile, event.positionMs));
        break;
      case 'playingChanged':
        dispatch(updatePlaying(event.isPlaying));
        break;
      case 'ended':
        dispatch(finishFile(mediaFile));
        break;
      case 'failed':
        dispatch(reportFailure(mediaFile));
        break;
    }
  };
