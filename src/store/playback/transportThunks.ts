import { clampNumber } from '@/utils/clampNumber';

import { playbackPositionSaved } from '../library/slice';
import type { AppThunk } from '../types';
import {
  selectCheckpoint,
  selectDurationMs,
  selectIsPlaying,
  selectPlaybackStatus,
  selectPositionMs,
  selectPositionToSave,
} from './selectors';
import { positionChanged, speedChanged, statusChanged } from './slice';

/** Stores the current position as the file's lastPositionMs. */
export const savePosition = (): AppThunk => (dispatch, getState) => {
  const position = selectPositionToSave(getState());
  if (position) {
    dispatch(playbackPositionSaved(position));
  }
};

/** Stores the checkpoint that a kill or a player error left as its file's lastPositionMs. */
export const commitCheckpoint = (): AppThunk => (dispatch, getState) => {
  const checkpoint = selectCheckpoint(getState());
  if (checkpoint) {
    dispatch(playbackPositionSaved(checkpoint));
  }
};

export const seekToPosition =
  (targetMs: number): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const durationMs = selectDurationMs(getState()) || Infinity;
    const positionMs = Math.round(clampNumber(targetMs, 0, durationMs));
    const hasEnded = selectPlaybackStatus(getState()) === 'ended';
    if (hasEnded && positionMs < durationMs) {
      dispatch(statusChanged('paused'));
    }
    dispatch(positionChanged(positionMs));
    adapters.mediaPlayer.setPosition(positionMs);
  };

export const seekByOffset =
  (offsetMs: number): AppThunk =>
  (dispatch, getState) =>
    dispatch(seekToPosition(selectPositionMs(getState()) + offsetMs));

export const pausePlayback =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    if (selectIsPlaying(getState())) {
      dispatch(statusChanged('paused'));
      dispatch(savePosition());
      adapters.mediaPlayer.pausePlayback();
    }
  };

/** Continues a paused file, or replays one that has ended. */
export const resumePlayback =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    if (selectPlaybackStatus(getState()) === 'ended') {
      dispatch(seekToPosition(0));
    }
    if (selectPlaybackStatus(getState()) === 'paused') {
      dispatch(statusChanged('playing'));
      adapters.mediaPlayer.resumePlayback();
    }
  };

export const togglePlayback = (): AppThunk => (dispatch, getState) =>
  dispatch(selectIsPlaying(getState()) ? pausePlayback() : resumePlayback());

export const changeSpeed =
  (speed: number): AppThunk =>
  (dispatch, _getState, { adapters }) => {
    dispatch(speedChanged(speed));
    adapters.mediaPlayer.setSpeed(speed);
  };
