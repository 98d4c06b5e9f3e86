import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { motionDurationsMs, palette } from '@/styles/tokens';

const BAR_HEIGHT = 3;

/** Shown from the start, so that a slow server still gives feedback. */
const MIN_PERCENT = 8;

interface LoadProgressBarProps {
  /** 0 to 1. */
  progress: number;
}

/** A thin line along the bottom edge of its parent. */
const LoadProgressBar: React.FC<LoadProgressBarProps> = ({ progress }) => {
  const percent = Math.max(MIN_PERCENT, Math.round(progress * 100));
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {
      duration: motionDurationsMs.medium,
    }),
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, widthStyle]}
    />
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: BAR_HEIGHT,
    backgroundColor: palette.accentFill,
  },
});

export default LoadProgressBar;
