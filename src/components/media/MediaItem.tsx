import React from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import { controlSizes, iconSizes, palette } from '@/styles/tokens';
import type { MediaFile, MediaLayout } from '@/types/library';
import { formatDuration, joinMetadata } from '@/utils/format';

import { describeMediaFile } from './describeMediaFile';
import { itemStylesByLayout } from './itemStyles';
import MediaItemContent from './MediaItemContent';
import SelectionMark from './SelectionMark';

/** What every view of a media file needs from its screen. */
export interface MediaItemCallbacks {
  getThumbnailUri: (mediaFile: MediaFile) => string | undefined;
  onPress: (mediaFile: MediaFile) => void;
  onLongPress: (mediaFile: MediaFile) => void;
  onMenuPress: (mediaFile: MediaFile) => void;
}

interface MediaItemProps extends MediaItemCallbacks {
  mediaFile: MediaFile;
  layout: MediaLayout;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
}

/** One file, as a card of the grid or a row of the list. */
const MediaItem: React.FC<MediaItemProps> = ({
  mediaFile,
  layout,
  isSelected,
  getThumbnailUri,
  onPress,
  onLongPress,
  onMenuPress,
}) => {
  const { name, kind, durationMs } = mediaFile;
  const itemStyles = itemStylesByLayout[layout];
  const isSelecting = isSelected !== undefined;
  const details = describeMediaFile(mediaFile);

  return (
    <View style={itemStyles.cell}>
      <View style={itemStyles.card}>
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          aria-label={name}
          accessibilityHint={joinMetadata(
            kind,
            formatDuration(durationMs),
            details,
          )}
          onPress={() => onPress(mediaFile)}
          onLongPress={() => onLongPress(mediaFile)}
          style={[
            itemStyles.content,
            isSelecting && layout === 'list' && styles.selectableRow,
          ]}
        >
          <MediaItemContent
            mediaFile={mediaFile}
            layout={layout}
            thumbnailUri={getThumbnailUri(mediaFile)}
          />
        </Touchable>
        {isSelecting ? (
          <SelectionMark layout={layout} isSelected={isSelected} />
        ) : (
          <Touchable
            aria-label={`Actions for ${name}`}
            onPress={() => onMenuPress(mediaFile)}
            style={itemStyles.menu}
          >
            <Icon
              name="dots-vertical"
              size={iconSizes.md}
              color={palette.secondaryText}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  selectableRow: { paddingRight: controlSizes.touchTarget },
});

export default MediaItem;
