import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DownloadProgress } from '@/types/download';

/** The progress of each running task by its id. Never persisted. */
export type ProgressById = Partial<Record<string, DownloadProgress>>;

const initialState: ProgressById = {};

const downloadProgressSlice = createSlice({
  name: 'downloadProgress',
  initialState,
  reducers: {
    progressSampled(state, action: PayloadAction<ProgressById>) {
      for (const [id, progress] of Object.entries(action.payload)) {
        // Assigning fields keeps an entry's identity when its values repeat.
        state[id] = Object.assign(state[id] ?? {}, progress);
      }
    },
    progressEnded(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { progressSampled, progressEnded } = downloadProgressSlice.actions;
export const downloadProgressReducer = downloadProgressSlice.reducer;
