import { createSlice } from '@reduxjs/toolkit';

const downloadProgressSlice = createSlice({
  name: 'downloadProgress',
  initialState: {},
  reducers: {},
});

export const downloadProgressReducer = downloadProgressSlice.reducer;
