import React from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { palette } from '@/styles/tokens';

const BAR_HEIGHT = 4;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; absent when the total is unknown. */
  fraction?: number;
  /** False draws a grey bar without animation. */
  isActive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The progress of a transfer. */
const ProgressBar: React.FC<ProgressBarProps> = ({
  label,
  fraction,
  isActive = true,
  style,
}) => {
  const isAnimated = !useReducedMotion() && isActive;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor((fraction ?? 0) * 100)}
      style={style}
    >
      <Bar
        progress={fraction}
        animated={isAnimated}
        indeterminate={isAnimated && fraction === undefined}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        color={isActive ? palette.accentFill : palette.neutralFill}
        unfilledColor={palette.inactiveTrack}
        useNativeDriver
      />
    </View>
  );
};

export default ProgressBar;
