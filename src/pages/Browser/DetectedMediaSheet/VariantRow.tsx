import React from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import { useAppSelector } from '@/hooks/redux';
import {
  describeVariantFormat,
  describeVariantSize,
} from '@/services/browser/describeMedia';
import { getVariantLabel } from '@/services/downloads/getVariantLabel';
import { selectIsProbing } from '@/store/detection/selectors';
import {
  controlSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { Variant } from '@/types/candidate';
import { joinMetadata } from '@/utils/format';

import DownloadMark from './DownloadMark';

const LABEL_COLUMN_WIDTH = 58;

interface VariantRowProps {
  variant: Variant;
  isPrimary: boolean;
  onPress: () => void;
}

/** One quality of a candidate, with its resolution and size. */
const VariantRow: React.FC<VariantRowProps> = ({
  variant,
  isPrimary,
  onPress,
}) => {
  const isProbing = useAppSelector(selectIsProbing);
  const label = getVariantLabel(variant);
  const format = describeVariantFormat(variant);
  const size = describeVariantSize(variant);

  return (
    <Touchable
      aria-label={`Download ${label}`}
      accessibilityHint={joinMetadata(format, size)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.description}>
        <Text style={styles.label}>{label}</Text>
        <Text style={typography.metadata}>{format}</Text>
      </View>
      {size === undefined && isProbing ? (
        <ActivityIndicator color={palette.secondaryText} />
      ) : (
        <Text style={size ? styles.size : typography.caption}>
          {size ?? 'unknown'}
        </Text>
      )}
      <DownloadMark isPrimary={isPrimary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.md,
    paddingVertical: spacingScale.sm,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.md,
  },
  label: { ...typography.button, minWidth: LABEL_COLUMN_WIDTH },
  size: { ...typography.bodySmall, ...typography.tabular },
});

export default VariantRow;
