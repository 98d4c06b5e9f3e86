import { createSlice } from '@reduxjs/toolkit';

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {},
});

export const downloadsReducer = downloadsSlice.reducer;
