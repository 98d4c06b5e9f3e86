import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingScale } from '@/styles/tokens';
import type { Bookmark } from '@/types/bookmark';

import BookmarkRow from './BookmarkRow';

const DRAG_ACTIVATION_DISTANCE = 4;

interface BookmarkListProps {
  bookmarks: Bookmark[];
  onOpen: (bookmark: Bookmark) => void;
  onShowOptions: (bookmark: Bookmark) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A card of bookmarks that can be dragged into a new order. */
const BookmarkList: React.FC<BookmarkListProps> = ({
  bookmarks,
  onOpen,
  onShowOptions,
  onMove,
}) => {
  const { bottom } = useSafeAreaInsets();
  // A vertical-only gesture leaves the swipe back to the navigator.
  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetY([
        -DRAG_ACTIVATION_DISTANCE,
        DRAG_ACTIVATION_DISTANCE,
      ]),
    [],
  );

  return (
    <ReorderableList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      onReorder={({ from, to }) => onMove(from, to)}
      renderItem={({ item, index }) => (
        <BookmarkRow
          bookmark={item}
          isFirst={index === 0}
          isLast={index === bookmarks.length - 1}
          onOpen={() => onOpen(item)}
          onShowOptions={() => onShowOptions(item)}
        />
      )}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacingScale.lg },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingTop: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
  },
});

export default BookmarkList;
