import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import FadingLayer from './FadingLayer';

interface SkipIndicatorProps {
  /** Negative for a skip backwards. */
  offsetMs: number;
}

/** The distance that consecutive double taps have skipped. */
const SkipIndicator: React.FC<SkipIndicatorProps> = ({ offsetMs }) => (
  <FadingLayer style={styles.layer}>
    <View style={styles.pill}>
      <Icon name={offsetMs < 0 ? 'rewind' : 'fast-forward'} />
      <Text style={styles.text}>{`${Math.abs(offsetMs) / 1000} s`}</Text>
    </View>
  </FadingLayer>
);

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.artworkLabel,
  },
  text: { ...typography.bodyStrong, ...typography.tabular },
});

export default SkipIndicator;
