import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlaybackPosition } from '@/types/playback';

import { playbackPositionSaved } from '../library/slice';

/**
 * Persists the position during playback. Updating the media record instead would
 * sort and write the whole library each time.
 */
interface CheckpointState {
  /** Present while it is newer than the record's lastPositionMs. */
  position?: PlaybackPosition;
}

const initialState: CheckpointState = {};

const checkpointSlice = createSlice({
  name: 'playbackCheckpoint',
  initialState,
  reducers: {
    checkpointSaved(state, action: PayloadAction<PlaybackPosition>) {
      state.position = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(playbackPositionSaved, () => initialState),
});

export const { checkpointSaved } = checkpointSlice.actions;
export const playbackCheckpointReducer = checkpointSlice.reducer;
