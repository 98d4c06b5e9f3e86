import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import {
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

export interface ListRowContentProps {
  label: string;
  /** Shown opposite the label, or below it when both do not fit on one line. */
  valueLabel?: string;
  icon?: IconName;
  iconColor?: string;
  description?: string;
  isDestructive?: boolean;
  /** A chevron, check or switch at the end of the row. */
  children?: React.ReactNode;
}

/** The layout of a row of a card or sheet, without interaction. */
const ListRowContent: React.FC<ListRowContentProps> = ({
  label,
  valueLabel,
  icon,
  iconColor = palette.secondaryText,
  description,
  isDestructive,
  children,
}) => (
  <View style={styles.row}>
    {icon && (
      <Icon
        name={icon}
        size={iconSizes.md}
        color={isDestructive ? palette.accentText : iconColor}
      />
    )}
    <View style={styles.textColumn}>
      <View style={styles.labelLine}>
        <Text style={[styles.label, isDestructive && styles.destructiveLabel]}>
          {label}
        </Text>
        {valueLabel !== undefined && (
          <Text style={styles.value}>{valueLabel}</Text>
        )}
      </View>
      {description !== undefined && (
        <Text style={typography.metadata}>{description}</Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  textColumn: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
  },
  label: { ...typography.body, flexShrink: 1 },
  value: { ...typography.body, color: palette.secondaryText },
  destructiveLabel: { color: palette.accentText },
});

export default ListRowContent;
