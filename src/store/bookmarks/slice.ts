import { createSlice } from '@reduxjs/toolkit';

const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: {},
  reducers: {},
});

export const bookmarksReducer = bookmarksSlice.reducer;
