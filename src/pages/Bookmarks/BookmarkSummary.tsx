import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import BookmarkTile from '@/components/bookmarks/BookmarkTile';
import { spacingScale, typography } from '@/styles/tokens';
import type { Bookmark } from '@/types/bookmark';
import { getDisplayHost } from '@/utils/url';

const TILE_SIZE = 40;

interface BookmarkSummaryProps {
  bookmark: Bookmark;
}

/** A bookmark's tile, title and host. */
const BookmarkSummary: React.FC<BookmarkSummaryProps> = ({ bookmark }) => (
  <View style={styles.row}>
    <BookmarkTile bookmark={bookmark} size={TILE_SIZE} />
    <View style={styles.textColumn}>
      <Text numberOfLines={1} style={typography.bodyStrong}>
        {bookmark.title}
      </Text>
      <Text numberOfLines={1} style={typography.metadata}>
        {getDisplayHost(bookmark.url)}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  textColumn: { flex: 1 },
});

export default BookmarkSummary;
