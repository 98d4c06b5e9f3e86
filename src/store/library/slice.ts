import { createSlice } from '@reduxjs/toolkit';

const librarySlice = createSlice({
  name: 'library',
  initialState: {},
  reducers: {},
});

export const libraryReducer = librarySlice.reducer;
