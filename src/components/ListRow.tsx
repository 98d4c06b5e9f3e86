import React from 'react';
import { type PressableProps, StyleSheet, Text, View } from 'react-native';

import {
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: string;
  description?: string;
  isDestructive?: boolean;
  /** A value, chevron or switch at the end of the row. */
  children?: React.ReactNode;
}

/** A pressable row of a card or sheet. */
const ListRow: React.FC<ListRowProps> = ({
  label,
  onPress,
  icon,
  iconColor = palette.secondaryText,
  description,
  isDestructive,
  children,
  ...pressableProps
}) => (
  <Touchable
    aria-label={label}
    accessibilityHint={description}
    {...pressableProps}
    onPress={() => onPress()}
    style={styles.row}
  >
    {icon && (
      <Icon
        name={icon}
        size={iconSizes.md}
        color={isDestructive ? palette.accentText : iconColor}
      />
    )}
    <View style={styles.textColumn}>
      <Text style={[typography.body, isDestructive && styles.destructiveLabel]}>
        {label}
      </Text>
      {description !== undefined && (
        <Text style={typography.metadata}>{description}</Text>
      )}
    </View>
    {children}
  </Touchable>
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
  destructiveLabel: { color: palette.accentText },
});

export default ListRow;
