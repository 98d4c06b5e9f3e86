import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { palette, spacingScale, typography } from '@/styles/tokens';

import { useTextWidth } from './useTextWidth';

const BAR_HEIGHT = 4;
/** Below this width, changing digits would wrap and unwrap the labels, and the row would jump. */
const STACKED_TEXT_WIDTH = 350;

export interface ProgressMeterProps {
  /** From 0 to 1; absent when the total is unknown. */
  fraction?: number;
  isActive: boolean;
  amount: string;
  status: string;
}

const ProgressMeter: React.FC<ProgressMeterProps> = ({
  fraction,
  isActive,
  amount,
  status,
}) => {
  const isAnimated = !useReducedMotion() && isActive;
  const isStacked = useTextWidth() < STACKED_TEXT_WIDTH && isActive;
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor((fraction ?? 0) * 100)}
        style={styles.bar}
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
      <View style={!isStacked && styles.labels}>
        <Text style={styles.label}>{amount}</Text>
        <Text style={styles.label}>{status}</Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: { marginVertical: spacingScale.xs / 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.xs,
  },
  label: { ...typography.metadata, ...typography.tabular },
});

export default ProgressMeter;
