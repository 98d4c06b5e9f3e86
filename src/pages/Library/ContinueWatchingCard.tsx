import { LinearGradient } from 'expo-linear-gradient';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import IconCircle from '@/components/graphics/IconCircle';
import Thumbnail from '@/components/graphics/Thumbnail';
import type { MediaItemCallbacks } from '@/components/media/MediaItem';
import PositionBar from '@/components/player/PositionBar';
import {
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { MediaFile } from '@/types/library';
import { formatTimeLeft } from '@/utils/format';

const CARD_WIDTH = 232;
const PLAY_BUTTON_DIAMETER = 32;
const GRADIENT_COLORS = [palette.transparent, palette.artworkLabel] as const;
const GRADIENT_LOCATIONS = [0.3, 0.8] as const;

interface ContinueWatchingCardProps extends Omit<
  MediaItemCallbacks,
  'onMenuPress'
> {
  mediaFile: MediaFile;
  disabled: boolean;
}

/** A partly watched video, with its name and remaining time over the artwork. */
const ContinueWatchingCard: React.FC<ContinueWatchingCardProps> = ({
  mediaFile,
  disabled,
  getThumbnailUri,
  onPress,
  onLongPress,
}) => {
  const { id, name, durationMs, lastPositionMs } = mediaFile;
  const timeLeft = formatTimeLeft(durationMs - lastPositionMs);
  return (
    <Touchable
      aria-label={`Continue watching ${name}`}
      accessibilityHint={timeLeft}
      disabled={disabled}
      onPress={() => onPress(mediaFile)}
      onLongPress={() => onLongPress(mediaFile)}
      style={styles.card}
    >
      <Thumbnail
        uri={getThumbnailUri(mediaFile)}
        kind="video"
        tintKey={id}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={styles.overlay}
      >
        <View style={styles.textColumn}>
          <Text numberOfLines={1} style={typography.cardTitle}>
            {name}
          </Text>
          {durationMs > 0 && (
            <Text numberOfLines={1} style={styles.timeLeft}>
              {timeLeft}
            </Text>
          )}
        </View>
        <IconCircle
          icon="play"
          color={palette.pageBackground}
          iconSize={iconSizes.md}
          fillColor={palette.primaryText}
          diameter={PLAY_BUTTON_DIAMETER}
        />
      </LinearGradient>
      <PositionBar positionMs={lastPositionMs} durationMs={durationMs} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    aspectRatio: 16 / 9,
    borderRadius: cornerRadii.card,
    overflow: 'hidden',
  },
  overlay: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacingScale.sm,
    padding: spacingScale.md,
  },
  textColumn: { flex: 1 },
  timeLeft: {
    ...typography.metadata,
    ...typography.tabular,
    color: palette.primaryText,
  },
});

export default ContinueWatchingCard;
