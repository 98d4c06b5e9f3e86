import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/styles/tokens';
import type { MediaFile, MediaLayout } from '@/types/library';

import { LIST_PADDING } from './itemStyles';
import MediaItem, { type MediaItemCallbacks } from './MediaItem';
import { useColumnCount } from './useColumnCount';

/** By default FlashList follows the first visible item, which would hide a new file above it. */
const FIXED_CONTENT_POSITION = { disabled: true };

export interface MediaListProps {
  mediaFiles: MediaFile[];
  layout: MediaLayout;
  /** Undefined outside multi-select. */
  selectedIds?: ReadonlySet<string>;
  /** The list scrolls to its start when this value changes. */
  queryKey: string;
  bottomInset: number;
  itemCallbacks: MediaItemCallbacks;
}

/** A virtualised grid or list. Its children scroll above the first item, at the page's full width. */
const MediaList: React.FC<React.PropsWithChildren<MediaListProps>> = ({
  mediaFiles,
  layout,
  selectedIds,
  queryKey,
  bottomInset,
  itemCallbacks,
  children,
}) => {
  const listRef = useRef<FlashListRef<MediaFile>>(null);
  const columnCount = useColumnCount(layout);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={mediaFiles}
      numColumns={columnCount}
      keyExtractor={mediaFile => mediaFile.id}
      renderItem={({ item }) => (
        <MediaItem
          {...itemCallbacks}
          mediaFile={item}
          layout={layout}
          isSelected={selectedIds?.has(item.id)}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{
        paddingHorizontal: LIST_PADDING,
        paddingBottom: bottomInset + spacingScale.md,
      }}
    />
  );
};

const styles = StyleSheet.create({
  header: { marginHorizontal: -LIST_PADDING },
});

export default MediaList;
