import React from 'react';

import ActionSheet from '@/components/overlays/ActionSheet';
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

/** The actions for one bookmark. */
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

  return (
    <ActionSheet
      isOpen={isOpen}
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Edit',
          onPress: () => onEdit(bookmark),
        },
        {
          icon: 'arrow-up',
          label: 'Move up',
          disabled: position === 0,
          onPress: () => onMove(position, position - 1),
        },
        {
          icon: 'arrow-down',
          label: 'Move down',
          disabled: position === bookmarkCount - 1,
          onPress: () => onMove(position, position + 1),
        },
        {
          icon: 'trash-can-outline',
          label: 'Delete',
          isDestructive: true,
          onPress: () => onDelete(bookmark),
        },
      ]}
      onClose={onClose}
    >
      <BookmarkSummary bookmark={bookmark} />
    </ActionSheet>
  );
};

export default BookmarkOptionsSheet;
