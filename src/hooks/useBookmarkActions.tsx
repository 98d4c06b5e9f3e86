import React, { useState } from 'react';

import BookmarkDialog from '@/components/bookmarks/BookmarkDialog';
import { selectBookmarks } from '@/store/bookmarks/selectors';
import {
  bookmarkAdded,
  bookmarkDeleted,
  bookmarkEdited,
  bookmarkRestored,
} from '@/store/bookmarks/slice';
import type { Bookmark, BookmarkFields } from '@/types/bookmark';

import { useAppDispatch, useAppSelector } from './redux';
import { useToast } from './useToast';

interface BookmarkDraft {
  /** Absent for a new bookmark. */
  id?: string;
  fields?: BookmarkFields;
}

interface BookmarkActions {
  openAddDialog(suggestedFields?: BookmarkFields): void;
  openEditDialog(bookmark: Bookmark): void;
  /** Deletes at once, and offers Undo in a toast. */
  deleteBookmark(bookmark: Bookmark): void;
  /** The open dialog, for the caller to render. */
  dialog: React.ReactNode;
}

/** Returns the bookmark operations that the Browser and the Bookmarks screen share. */
export function useBookmarkActions(): BookmarkActions {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const bookmarks = useAppSelector(selectBookmarks);
  const [draft, setDraft] = useState<BookmarkDraft>();

  function handleSave(fields: BookmarkFields): void {
    dispatch(
      draft?.id
        ? bookmarkEdited({ id: draft.id, fields })
        : bookmarkAdded(fields),
    );
    setDraft(undefined);
    showToast({ tone: 'success', message: 'Bookmark saved' });
  }

  function deleteBookmark(bookmark: Bookmark): void {
    dispatch(bookmarkDeleted(bookmark.id));
    showToast({
      message: 'Bookmark deleted',
      action: {
        label: 'Undo',
        onPress: () => dispatch(bookmarkRestored(bookmark)),
      },
    });
  }

  return {
    openAddDialog: fields => setDraft({ fields }),
    openEditDialog: bookmark => setDraft({ id: bookmark.id, fields: bookmark }),
    deleteBookmark,
    dialog: draft && (
      <BookmarkDialog
        title={draft.id ? 'Edit bookmark' : 'Add bookmark'}
        initialFields={draft.fields}
        usedUrls={bookmarks
          .filter(({ id }) => id !== draft.id)
          .map(({ url }) => url)}
        onSave={handleSave}
        onCancel={() => setDraft(undefined)}
      />
    ),
  };
}
