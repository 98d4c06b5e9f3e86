import React from 'react';

import IconButton from '@/components/controls/IconButton';
import { useAppSelector } from '@/hooks/redux';
import { useBookmarkActions } from '@/hooks/useBookmarkActions';
import { suggestBookmarkFields } from '@/services/bookmarks/bookmarkFields';
import { selectBookmarks } from '@/store/bookmarks/selectors';
import { selectPageTitle, selectPageUrl } from '@/store/browser/selectors';
import { palette } from '@/styles/tokens';
import { parseHttpUrl } from '@/utils/url';

/** Adds a bookmark for the open page, or deletes the one that it has. */
const BookmarkStar: React.FC = () => {
  const url = parseHttpUrl(useAppSelector(selectPageUrl))?.href ?? '';
  const title = useAppSelector(selectPageTitle);
  const bookmark = useAppSelector(selectBookmarks).find(
    item => item.url === url,
  );
  const { openAddDialog, deleteBookmark, dialog } = useBookmarkActions();

  return (
    <>
      {bookmark ? (
        <IconButton
          icon="star"
          label="Remove bookmark"
          color={palette.warning}
          onPress={() => deleteBookmark(bookmark)}
        />
      ) : (
        <IconButton
          icon="star-outline"
          label="Bookmark this page"
          disabled={url === ''}
          onPress={() => openAddDialog(suggestBookmarkFields({ title, url }))}
        />
      )}
      {dialog}
    </>
  );
};

export default BookmarkStar;
