import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  controlSizes,
  iconSizes,
  opacities,
  palette,
  typography,
} from '@/styles/tokens';
import type { MediaFile, MediaLayout } from '@/types/library';
import {
  formatBytes,
  formatDuration,
  formatRelativeDate,
  formatResolution,
  joinMetadata,
} from '@/utils/format';

import IconButton from '../IconButton';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';
import { itemStylesByLayout } from './itemStyles';
import SelectionMark from './SelectionMark';
import WatchProgressBar from './WatchProgressBar';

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

function describeMediaFile({
  isMissing,
  sizeBytes,
  createdAt,
}: MediaFile): string {
  return isMissing
    ? 'File missing'
    : joinMetadata(formatBytes(sizeBytes), formatRelativeDate(createdAt));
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
  const { id, name, kind, durationMs, isMissing } = mediaFile;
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
          <View
            style={[itemStyles.artwork, isMissing && styles.missingArtwork]}
          >
            <Thumbnail
              uri={getThumbnailUri(mediaFile)}
              kind={kind}
              tintKey={id}
              qualityLabel={
                kind === 'audio' ? 'Audio' : formatResolution(mediaFile)
              }
              durationMs={durationMs}
              style={styles.thumbnail}
            />
            <WatchProgressBar mediaFile={mediaFile} />
          </View>
          <View style={itemStyles.text}>
            <Text numberOfLines={layout === 'list' ? 2 : 1} style={styles.name}>
              {name}
            </Text>
            <Text
              numberOfLines={1}
              style={[styles.details, isMissing && styles.missingDetails]}
            >
              {details}
            </Text>
          </View>
        </Touchable>
        {isSelecting ? (
          <SelectionMark layout={layout} isSelected={isSelected} />
        ) : (
          <View style={itemStyles.menu}>
            <IconButton
              icon="dots-vertical"
              label={`Actions for ${name}`}
              color={palette.secondaryText}
              iconSize={iconSizes.md}
              onPress={() => onMenuPress(mediaFile)}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  selectableRow: { paddingRight: controlSizes.touchTarget },
  thumbnail: { flex: 1, borderRadius: 0 },
  missingArtwork: { opacity: opacities.disabled },
  name: { ...typography.cardTitle, textAlign: 'left' },
  details: { ...typography.metadata, ...typography.tabular },
  missingDetails: { color: palette.warning },
});

export default MediaItem;
