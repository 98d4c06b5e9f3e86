import React from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/styles/tokens';
import { clampNumber } from '@/utils/clampNumber';

const BAR_HEIGHT = 3;

interface PositionBarProps {
  positionMs: number;
  durationMs: number;
}

/** The played part of a file, along the bottom edge of the parent. */
const PositionBar: React.FC<PositionBarProps> = ({
  positionMs,
  durationMs,
}) => {
  if (positionMs === 0 || durationMs === 0) {
    return null;
  }
  const percentage = clampNumber((100 * positionMs) / durationMs, 0, 100);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.inactiveTrack,
  },
  fill: { height: BAR_HEIGHT, backgroundColor: palette.accentFill },
});

export default PositionBar;
