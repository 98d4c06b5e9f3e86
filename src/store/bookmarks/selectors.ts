import type { Bookmark } from '@/types/bookmark';

import type { RootState } from '../types';

/** Returns the bookmarks in order of position. */
export const selectBookmarks = (state: RootState): Bookmark[] =>
  state.bookmarks.items;
