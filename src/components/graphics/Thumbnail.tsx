import { Image } from 'expo-image';
import React, { useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from 'react-native';

import { getTileTint } from '@/styles/getTileTint';
import {
  COMPACT_FONT_SCALE_LIMIT,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { MediaKind } from '@/types/library';
import { formatDuration } from '@/utils/format';

import Icon, { type IconName } from './Icon';

const LABEL_INSET = 6;
const ICONS_BY_KIND: Record<MediaKind | 'private', IconName> = {
  video: 'movie-open',
  audio: 'music-note',
  private: 'lock',
};

interface ThumbnailProps {
  uri?: string;
  /** Selects the icon of the tile that replaces missing artwork. */
  kind: MediaKind | 'private';
  /** Selects that tile's colour; pass the item's id. */
  tintKey: string;
  iconSize?: number;
  qualityLabel?: string;
  durationMs?: number;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** Artwork with optional labels. It is never cached, so a locked file leaves no copy behind. */
const Thumbnail: React.FC<ThumbnailProps> = ({
  uri,
  kind,
  tintKey,
  iconSize = iconSizes.xl,
  qualityLabel,
  durationMs = 0,
  style,
}) => {
  const [failedUri, setFailedUri] = useState<string>();
  const tint = getTileTint(tintKey);

  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && uri !== failedUri ? (
        <Image
          testID="thumbnail-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="none"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[styles.tile, { backgroundColor: tint.background }]}>
          <Icon
            name={ICONS_BY_KIND[kind]}
            size={iconSize}
            color={tint.foreground}
          />
        </View>
      )}
      {qualityLabel !== undefined && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.label, styles.qualityLabel]}
        >
          {qualityLabel}
        </Text>
      )}
      {durationMs > 0 && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.label, styles.durationLabel]}
        >
          {formatDuration(durationMs)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    borderRadius: cornerRadii.thumbnail,
    backgroundColor: palette.elevatedSurface,
    overflow: 'hidden',
  },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: {
    ...typography.label,
    ...typography.tabular,
    position: 'absolute',
    paddingHorizontal: LABEL_INSET,
    paddingVertical: spacingScale.xs / 2,
    borderRadius: cornerRadii.label,
    overflow: 'hidden',
  },
  qualityLabel: {
    top: LABEL_INSET,
    left: LABEL_INSET,
    backgroundColor: palette.accentFill,
  },
  durationLabel: {
    right: LABEL_INSET,
    bottom: LABEL_INSET,
    backgroundColor: palette.artworkLabel,
  },
});

export default Thumbnail;
