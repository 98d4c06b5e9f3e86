import { createSlice } from '@reduxjs/toolkit';

const lockerSlice = createSlice({
  name: 'locker',
  initialState: { isOpen: false, hasPin: false },
  reducers: {
    lockerOpened(state) {
      state.isOpen = true;
    },
    lockerClosed(state) {
      state.isOpen = false;
    },
  },
});

export const { lockerOpened, lockerClosed } = lockerSlice.actions;
export const lockerReducer = lockerSlice.reducer;
