import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import IconButton from '@/components/controls/IconButton';
import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import {
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
} from '@/styles/tokens';
import type { Bookmark } from '@/types/bookmark';
import { playHaptic } from '@/utils/haptics';

import BookmarkSummary from './BookmarkSummary';

interface BookmarkRowProps {
  bookmark: Bookmark;
  isFirst: boolean;
  isLast: boolean;
  onOpen: () => void;
  onShowOptions: () => void;
}

/** A row of BookmarkList. Screen readers reorder it through its options, not its drag handle. */
const BookmarkRow: React.FC<BookmarkRowProps> = ({
  bookmark,
  isFirst,
  isLast,
  onOpen,
  onShowOptions,
}) => {
  const startDrag = useReorderableDrag();

  function handleDragStart(): void {
    playHaptic('longPress');
    startDrag();
  }

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.dividedRow,
        isLast && styles.lastRow,
      ]}
    >
      <Touchable
        aria-label={bookmark.title}
        onPress={onOpen}
        onLongPress={handleDragStart}
        style={styles.summary}
      >
        <BookmarkSummary bookmark={bookmark} />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${bookmark.title}`}
        color={palette.secondaryText}
        iconSize={iconSizes.md}
        onPress={onShowOptions}
      />
      <Touchable
        aria-hidden
        testID="drag-handle"
        onPressIn={handleDragStart}
        style={styles.dragHandle}
      >
        <Icon
          name="drag-horizontal-variant"
          size={iconSizes.md}
          color={palette.secondaryText}
        />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingRight: spacingScale.xs,
    backgroundColor: palette.cardSurface,
  },
  firstRow: {
    borderTopLeftRadius: cornerRadii.card,
    borderTopRightRadius: cornerRadii.card,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.divider },
  lastRow: {
    borderBottomLeftRadius: cornerRadii.card,
    borderBottomRightRadius: cornerRadii.card,
  },
  summary: {
    flex: 1,
    paddingVertical: spacingScale.md,
    paddingLeft: spacingScale.lg,
  },
  dragHandle: {
    width: controlSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default BookmarkRow;
