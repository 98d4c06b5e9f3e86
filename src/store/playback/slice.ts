import { createSlice } from '@reduxjs/toolkit';

const playbackSlice = createSlice({
  name: 'playback',
  initialState: {},
  reducers: {},
});

export const playbackReducer = playbackSlice.reducer;
