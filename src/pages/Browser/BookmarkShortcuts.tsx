import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import BookmarkTile from '@/components/bookmarks/BookmarkTile';
import Button from '@/components/controls/Button';
import Touchable from '@/components/controls/Touchable';
import SectionHeader from '@/components/layout/SectionHeader';
import { useAppSelector } from '@/hooks/redux';
import { selectBookmarks } from '@/store/bookmarks/selectors';
import {
  COMPACT_FONT_SCALE_LIMIT,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import AddBookmarkPrompt from './AddBookmarkPrompt';

const COLUMN_COUNT = 4;
const MAX_SHORTCUT_COUNT = 2 * COLUMN_COUNT;
const TILE_SIZE = 56;

interface BookmarkShortcutsProps {
  onOpen: (url: string) => void;
}

/** The first bookmarks, as a grid of tiles. */
const BookmarkShortcuts: React.FC<BookmarkShortcutsProps> = ({ onOpen }) => {
  const navigation = useNavigation();
  const bookmarks = useAppSelector(selectBookmarks);
  const isEmpty = bookmarks.length === 0;

  return (
    <View>
      <SectionHeader title="Bookmarks">
        {!isEmpty && (
          <Button
            variant="link"
            label="See all"
            onPress={() => navigation.navigate('Bookmarks')}
          />
        )}
      </SectionHeader>
      {isEmpty && <AddBookmarkPrompt tileSize={TILE_SIZE} />}
      <View style={styles.grid}>
        {bookmarks.slice(0, MAX_SHORTCUT_COUNT).map(bookmark => (
          <Touchable
            key={bookmark.id}
            aria-label={bookmark.title}
            onPress={() => onOpen(bookmark.url)}
            style={styles.shortcut}
          >
            <BookmarkTile bookmark={bookmark} size={TILE_SIZE} />
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.title}
            >
              {bookmark.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacingScale.sm },
  shortcut: {
    width: `${100 / COLUMN_COUNT}%`,
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.xs / 2,
    paddingBottom: spacingScale.sm,
  },
  title: { ...typography.metadata, color: palette.primaryText },
});

export default BookmarkShortcuts;
