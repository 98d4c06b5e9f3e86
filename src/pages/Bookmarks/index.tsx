import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Page from '@/components/layout/Page';
import StackHeader from '@/components/layout/StackHeader';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useBookmarkActions } from '@/hooks/useBookmarkActions';
import { selectBookmarks } from '@/store/bookmarks/selectors';
import { bookmarkMoved } from '@/store/bookmarks/slice';
import { pageRequested } from '@/store/browser/slice';
import type { Bookmark } from '@/types/bookmark';

import BookmarkList from './BookmarkList';
import BookmarkOptionsSheet from './BookmarkOptionsSheet';

const BookmarksPage: React.FC = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const bookmarks = useAppSelector(selectBookmarks);
  const { openAddDialog, openEditDialog, deleteBookmark, dialog } =
    useBookmarkActions();
  // bookmark stays set after isOpen turns false, so the sheet has content during its exit animation.
  const [options, setOptions] = useState<{
    bookmark: Bookmark;
    isOpen: boolean;
  }>();

  function handleOpen({ url }: Bookmark): void {
    dispatch(pageRequested(url));
    navigation.navigate('Home', { screen: 'Browser' }, { pop: true });
  }

  function handleMove(fromIndex: number, toIndex: number): void {
    dispatch(bookmarkMoved({ fromIndex, toIndex }));
  }

  return (
    <Page>
      <StackHeader title="Bookmarks" onBack={navigation.goBack}>
        <IconButton icon="plus" label="Add bookmark" onPress={openAddDialog} />
      </StackHeader>
      {bookmarks.length > 0 ? (
        <BookmarkList
          bookmarks={bookmarks}
          onOpen={handleOpen}
          onShowOptions={bookmark => setOptions({ bookmark, isOpen: true })}
          onMove={handleMove}
        />
      ) : (
        <StatusMessage
          icon="bookmark-multiple"
          title="No bookmarks yet"
          message="Tap the star on any page to keep it here, or add its address yourself."
          bottomInset={bottom}
        >
          <Button label="Add a bookmark" onPress={openAddDialog} />
        </StatusMessage>
      )}
      {options && (
        <BookmarkOptionsSheet
          {...options}
          bookmarkCount={bookmarks.length}
          onEdit={openEditDialog}
          onMove={handleMove}
          onDelete={deleteBookmark}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
      {dialog}
    </Page>
  );
};

export default BookmarksPage;
