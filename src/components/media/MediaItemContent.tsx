import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Thumbnail from '@/components/graphics/Thumbnail';
import PositionBar from '@/components/player/PositionBar';
import { iconSizes, opacities, palette, typography } from '@/styles/tokens';
import type { MediaFile, MediaLayout } from '@/types/library';
import { formatResolution } from '@/utils/format';

import { describeMediaFile } from './describeMediaFile';
import { itemStylesByLayout } from './itemStyles';

interface MediaItemContentProps {
  mediaFile: MediaFile;
  layout: MediaLayout;
  thumbnailUri?: string;
}

/** The artwork and text of an item. */
const MediaItemContent: React.FC<MediaItemContentProps> = ({
  mediaFile,
  layout,
  thumbnailUri,
}) => {
  const { id, name, kind, durationMs, lastPositionMs, isMissing } = mediaFile;
  const itemStyles = itemStylesByLayout[layout];
  const isRow = layout === 'list';

  return (
    <>
      <View style={[itemStyles.artwork, isMissing && styles.missingArtwork]}>
        <Thumbnail
          uri={thumbnailUri}
          kind={kind}
          tintKey={id}
          iconSize={isRow ? iconSizes.sm : iconSizes.xl}
          qualityLabel={
            kind === 'audio' ? 'Audio' : formatResolution(mediaFile)
          }
          durationMs={durationMs}
          style={styles.thumbnail}
        />
        <PositionBar positionMs={lastPositionMs} durationMs={durationMs} />
      </View>
      <View style={itemStyles.text}>
        <Text numberOfLines={isRow ? 2 : 1} style={typography.cardTitle}>
          {name}
        </Text>
        <Text
          numberOfLines={1}
          style={[styles.details, isMissing && styles.missingDetails]}
        >
          {describeMediaFile(mediaFile)}
        </Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: { flex: 1, borderRadius: 0 },
  missingArtwork: { opacity: opacities.disabled },
  details: { ...typography.metadata, ...typography.tabular },
  missingDetails: { color: palette.warning },
});

export default React.memo(MediaItemContent);
