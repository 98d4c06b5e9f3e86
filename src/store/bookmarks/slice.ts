import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Bookmark, BookmarkFields } from '@/types/bookmark';
import { createId } from '@/utils/createId';

interface BookmarksState {
  /** Each bookmark's position equals its index. */
  items: Bookmark[];
}

const initialState: BookmarksState = { items: [] };

function updatePositions({ items }: BookmarksState): void {
  items.forEach((bookmark, index) => {
    bookmark.position = index;
  });
}

const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    bookmarkAdded: {
      prepare: (fields: BookmarkFields) => ({
        payload: {
          ...fields,
          id: createId(),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(state, action: PayloadAction<Omit<Bookmark, 'position'>>) {
        state.items.push({ ...action.payload, position: state.items.length });
      },
    },
    bookmarkEdited(
      state,
      action: PayloadAction<{ id: string; fields: BookmarkFields }>,
    ) {
      const bookmark = state.items.find(({ id }) => id === action.payload.id);
      if (bookmark) {
        Object.assign(bookmark, action.payload.fields);
      }
    },
    bookmarkDeleted(state, action: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== action.payload);
      updatePositions(state);
    },
    bookmarkRestored(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      if (state.items.every(({ url }) => url !== bookmark.url)) {
        state.items.splice(bookmark.position, 0, { ...bookmark });
        updatePositions(state);
      }
    },
    bookmarkMoved(
      state,
      action: PayloadAction<{ fromIndex: number; toIndex: number }>,
    ) {
      const { fromIndex, toIndex } = action.payload;
      state.items.splice(toIndex, 0, ...state.items.splice(fromIndex, 1));
      updatePositions(state);
    },
  },
});

export const {
  bookmarkAdded,
  bookmarkEdited,
  bookmarkDeleted,
  bookmarkRestored,
  bookmarkMoved,
} = bookmarksSlice.actions;
export const bookmarksReducer = bookmarksSlice.reducer;
