import React from 'react';
import { StyleSheet, View } from 'react-native';

import Sheet from '@/components/overlays/Sheet';
import ListRow from '@/components/rows/ListRow';
import { palette, spacingScale } from '@/styles/tokens';
import type { Bookmark } from '@/types/bookmark';

import BookmarkSummary from './BookmarkSummary';

interface BookmarkOptionsSheetProps {
  bookmark: Bookmark;
  bookmarkCount: number;
  isOpen: boolean;
  onEdit: (bookmark: Bookmark) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: (bookmark: Bookmark) => void;
  onClose: () => void;
}

/** The actions for one bookmark. Each closes the sheet. */
const BookmarkOptionsSheet: React.FC<BookmarkOptionsSheetProps> = ({
  bookmark,
  bookmarkCount,
  isOpen,
  onEdit,
  onMove,
  onDelete,
  onClose,
}) => {
  const { position } = bookmark;

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.header}>
        <BookmarkSummary bookmark={bookmark} />
      </View>
      <ListRow
        icon="pencil-outline"
        label="Edit"
        onPress={() => runAction(() => onEdit(bookmark))}
      />
      <ListRow
        icon="arrow-up"
        label="Move up"
        disabled={position === 0}
        onPress={() => runAction(() => onMove(position, position - 1))}
      />
      <ListRow
        icon="arrow-down"
        label="Move down"
        disabled={position === bookmarkCount - 1}
        onPress={() => runAction(() => onMove(position, position + 1))}
      />
      <ListRow
        icon="trash-can-outline"
        label="Delete"
        isDestructive
        onPress={() => runAction(() => onDelete(bookmark))}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  header: {
    marginBottom: spacingScale.xs,
    paddingHorizontal: spacingScale.gutter,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});

export default BookmarkOptionsSheet;
