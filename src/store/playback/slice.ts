import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MediaKind } from '@/types/library';

interface PlaybackState {
  session?: { kind: MediaKind; mediaFileId: string; queueIds: string[] };
  isPlaying: boolean;
}

const initialState: PlaybackState = { isPlaying: false };

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<PlaybackState['session']>) {
      state.session = action.payload;
      state.isPlaying = true;
    },
  },
});

export const { sessionStarted } = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
