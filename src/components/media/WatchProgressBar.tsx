import React from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';
import { clampNumber } from '@/utils/clampNumber';

const BAR_HEIGHT = 4;

interface WatchProgressBarProps {
  mediaFile: MediaFile;
}

/** The played part of a file, along the bottom edge of its artwork. */
const WatchProgressBar: React.FC<WatchProgressBarProps> = ({
  mediaFile: { lastPositionMs, durationMs },
}) => {
  if (lastPositionMs === 0 || durationMs === 0) {
    return null;
  }
  const percentage = clampNumber((100 * lastPositionMs) / durationMs, 0, 100);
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

export default WatchProgressBar;
