import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  PlaybackSession,
  PlaybackStatus,
  RepeatMode,
} from '@/types/playback';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = {
  off: 'all',
  all: 'one',
  one: 'off',
};

interface PlaybackState {
  session?: PlaybackSession;
  status: PlaybackStatus;
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
  speed: number;
  /** Applies to audio only. */
  repeatMode: RepeatMode;
}

interface StartedFile {
  session: PlaybackSession;
  positionMs: number;
  durationMs: number;
}

const initialState: PlaybackState = {
  status: 'paused',
  positionMs: 0,
  durationMs: 0,
  speed: 1,
  repeatMode: 'off',
};

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    fileStarted(state, action: PayloadAction<StartedFile>) {
      Object.assign(state, action.payload);
      state.status = 'playing';
    },
    sessionEnded: ({ repeatMode }) => ({ ...initialState, repeatMode }),
    queueChanged({ session }, action: PayloadAction<string[]>) {
      if (session) {
        session.queueIds = action.payload;
      }
    },
    statusChanged(state, action: PayloadAction<PlaybackStatus>) {
      state.status = action.payload;
      if (state.status === 'ended') {
        state.positionMs = state.durationMs;
      }
    },
    positionChanged(state, action: PayloadAction<number>) {
      state.positionMs = action.payload;
    },
    durationLoaded(state, action: PayloadAction<number>) {
      state.durationMs = action.payload;
    },
    speedChanged(state, action: PayloadAction<number>) {
      state.speed = action.payload;
    },
    repeatModeCycled(state) {
      state.repeatMode = NEXT_REPEAT_MODES[state.repeatMode];
    },
  },
});

export const {
  fileStarted,
  sessionEnded,
  queueChanged,
  statusChanged,
  positionChanged,
  durationLoaded,
  speedChanged,
  repeatModeCycled,
} = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
