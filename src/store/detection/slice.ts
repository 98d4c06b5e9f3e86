import { createSlice } from '@reduxjs/toolkit';

const detectionSlice = createSlice({
  name: 'detection',
  initialState: {},
  reducers: {},
});

export const detectionReducer = detectionSlice.reducer;
