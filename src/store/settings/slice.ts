import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '@/types/settings';

const initialState: Settings = {
  adBlock: true,
  maxParallel: 3,
  wifiOnly: false,
  defaultQuality: 'ask',
  searchEngine: 'duckduckgo',
  subtitleScale: 1,
  backgroundPlay: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
