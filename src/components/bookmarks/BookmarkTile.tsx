import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getTileTint } from '@/styles/getTileTint';
import { fontFamilies } from '@/styles/tokens';
import type { Bookmark } from '@/types/bookmark';

const CORNER_RADIUS_RATIO = 0.28;
const FONT_SIZE_RATIO = 0.38;

interface BookmarkTileProps {
  bookmark: Bookmark;
  size: number;
}

/** Returns the first letter or digit of title, or else its first character. */
function getInitial(title: string): string {
  const [character] = /[\p{L}\p{N}]/u.exec(title) ?? Array.from(title);
  return character.toUpperCase();
}

/** A bookmark's tinted initial, hidden from screen readers. */
const BookmarkTile: React.FC<BookmarkTileProps> = ({ bookmark, size }) => {
  const tint = getTileTint(bookmark.id);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RADIUS_RATIO,
          backgroundColor: tint.background,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initial,
          { color: tint.foreground, fontSize: size * FONT_SIZE_RATIO },
        ]}
      >
        {getInitial(bookmark.title)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fontFamilies.bold },
});

export default BookmarkTile;
