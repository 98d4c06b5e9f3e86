import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { formatBytes } from '@/utils/format';

import type { StorageUsage } from './useStorageUsage';

const BAR_HEIGHT = 8;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_WIDTH = 6;

const SEGMENTS = [
  {
    label: 'Reelkeep',
    color: palette.accentFill,
    getBytes: ({ usedBytes }: StorageUsage): number => usedBytes,
  },
  {
    label: 'Other apps',
    color: palette.neutralFill,
    getBytes: ({ totalBytes, freeBytes, usedBytes }: StorageUsage): number =>
      Math.max(0, totalBytes - freeBytes - usedBytes),
  },
];

interface StorageChartProps {
  /** Undefined draws an empty bar of the same size. */
  usage?: StorageUsage;
}

/** The phone's storage as a stacked bar with its legend. */
const StorageChart: React.FC<StorageChartProps> = ({ usage }) => (
  <View style={styles.chart}>
    <View style={styles.bar}>
      {usage &&
        SEGMENTS.map(({ label, color, getBytes }) => (
          <View
            key={label}
            style={{
              width: `${Math.round((100 * getBytes(usage)) / usage.totalBytes)}%`,
              minWidth: MIN_SEGMENT_WIDTH,
              backgroundColor: color,
            }}
          />
        ))}
    </View>
    <View style={styles.footer}>
      <View aria-hidden style={styles.legend}>
        {SEGMENTS.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.marker, { backgroundColor: color }]} />
            <Text style={typography.metadata}>{label}</Text>
          </View>
        ))}
      </View>
      {usage && (
        <Text style={styles.freeSpace}>
          {formatBytes(usage.freeBytes)} free
        </Text>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  chart: { gap: spacingScale.md },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: SEGMENT_GAP,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
    overflow: 'hidden',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.md,
  },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  marker: {
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: cornerRadii.pill,
  },
  freeSpace: { ...typography.metadata, ...typography.tabular },
});

export default StorageChart;
