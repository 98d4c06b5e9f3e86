import { createSlice } from '@reduxjs/toolkit';

const browserSlice = createSlice({
  name: 'browser',
  initialState: {},
  reducers: {},
});

export const browserReducer = browserSlice.reducer;
