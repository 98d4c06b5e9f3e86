import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import ProgressBar from '@/components/status/ProgressBar';
import { spacingScale, typography } from '@/styles/tokens';

import { useTextWidth } from './useTextWidth';

/** Below this width in pt, changing digits would rewrap the labels and change the row's height. */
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
  const isStacked = useTextWidth() < STACKED_TEXT_WIDTH && isActive;
  return (
    <>
      <ProgressBar
        label="Progress"
        fraction={fraction}
        isActive={isActive}
        style={styles.bar}
      />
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
