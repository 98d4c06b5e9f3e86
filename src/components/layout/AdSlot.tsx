import { Image } from 'expo-image';
import React from 'react';
import { type StyleProp, StyleSheet, Text, type ViewStyle } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import {
  COMPACT_FONT_SCALE_LIMIT,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { AdBanner } from '@/types/adapters/ads';

const BANNER_WIDTH = 320;
const BANNER_HEIGHT = 50;

export interface AdSlotProps {
  /** Undefined collapses the slot. */
  banner?: AdBanner;
  /** Called when the image cannot be decoded or the link cannot be opened. */
  onFailure: () => void;
  /** Margins, which collapse with the slot. */
  style?: StyleProp<ViewStyle>;
}

/** A banner labelled "Ad". */
const AdSlot: React.FC<AdSlotProps> = ({ banner, onFailure, style }) =>
  banner ? (
    <Touchable
      role="link"
      aria-label={`Ad: ${banner.altText}`}
      onPress={() => banner.openLink().catch(onFailure)}
      style={[styles.banner, style]}
    >
      <Image
        testID="ad-image"
        source={{ uri: banner.imageUri }}
        contentFit="contain"
        cachePolicy="none"
        onError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        Ad
      </Text>
    </Touchable>
  ) : null;

const styles = StyleSheet.create({
  banner: {
    width: BANNER_WIDTH,
    maxWidth: '100%',
    height: BANNER_HEIGHT,
    alignSelf: 'center',
    marginVertical: spacingScale.sm,
    borderRadius: cornerRadii.label,
    backgroundColor: palette.cardSurface,
    overflow: 'hidden',
  },
  label: {
    ...typography.label,
    alignSelf: 'flex-start',
    margin: spacingScale.xs,
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadii.label,
    backgroundColor: palette.elevatedSurface,
    color: palette.secondaryText,
    overflow: 'hidden',
  },
});

export default AdSlot;
