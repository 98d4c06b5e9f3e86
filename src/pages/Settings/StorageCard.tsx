import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import CardGroup from '@/components/rows/CardGroup';
import { spacingScale, typography } from '@/styles/tokens';
import { formatBytes } from '@/utils/format';

import StorageChart from './StorageChart';
import type { StorageMeasurement } from './useStorageUsage';

const CAPTIONS_BY_STATUS: Record<StorageMeasurement['status'], string> = {
  measuring: 'Measuring storage…',
  failed: 'Storage could not be measured.',
  measured: 'used by Reelkeep',
};

interface StorageCardProps {
  measurement: StorageMeasurement;
  onRetry: () => void;
}

/** Shows one total: a figure for the Locker would reveal whether it holds files. */
const StorageCard: React.FC<StorageCardProps> = ({
  measurement: { status, usage },
  onRetry,
}) => (
  <CardGroup>
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Text style={styles.caption}>
          {usage && (
            <Text style={styles.total}>{formatBytes(usage.usedBytes)} </Text>
          )}
          {CAPTIONS_BY_STATUS[status]}
        </Text>
        {status === 'failed' && (
          <Button variant="link" label="Retry" onPress={onRetry} />
        )}
      </View>
      <StorageChart usage={usage} />
    </View>
    <Text style={styles.notice}>
      Uninstalling Reelkeep deletes your saved media.
    </Text>
  </CardGroup>
);

const styles = StyleSheet.create({
  summary: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
  },
  caption: {
    ...typography.caption,
    flex: 1,
    lineHeight: typography.headline.lineHeight,
  },
  total: { ...typography.headline, ...typography.tabular },
  notice: {
    ...typography.metadata,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
});

export default StorageCard;
