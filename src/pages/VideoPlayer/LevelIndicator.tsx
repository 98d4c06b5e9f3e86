import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import {
  COMPACT_FONT_SCALE_LIMIT,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import FadingLayer from './FadingLayer';
import { usePlayerLayout } from './usePlayerLayout';

const PANEL_WIDTH = 60;
const TRACK_WIDTH = 6;
const TRACK_HEIGHT = 120;

interface LevelIndicatorProps {
  side: 'left' | 'right';
  icon: IconName;
  percent: number;
}

/** The brightness or volume as a vertical bar. */
const LevelIndicator: React.FC<LevelIndicatorProps> = ({
  side,
  icon,
  percent,
}) => {
  const { sideInset } = usePlayerLayout();

  return (
    <FadingLayer
      style={[styles.layer, { paddingHorizontal: sideInset + spacingScale.sm }]}
    >
      <View style={[styles.panel, styles[side]]}>
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.percent}
        >
          {`${percent}%`}
        </Text>
        <View style={styles.track}>
          <View style={[styles.fill, { height: `${percent}%` }]} />
        </View>
        <Icon name={icon} />
      </View>
    </FadingLayer>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', pointerEvents: 'none' },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  panel: {
    width: PANEL_WIDTH,
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.md,
    borderRadius: cornerRadii.sheet,
    backgroundColor: palette.artworkLabel,
  },
  percent: { ...typography.cardTitle, ...typography.tabular },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.translucentTrack,
    overflow: 'hidden',
  },
  fill: { backgroundColor: palette.primaryText },
});

export default LevelIndicator;
