import React from 'react';
import type { PressableProps } from 'react-native';

import Touchable from '@/components/controls/Touchable';

import ListRowContent, { type ListRowContentProps } from './ListRowContent';

interface ListRowProps
  extends
    ListRowContentProps,
    Pick<
      PressableProps,
      'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'disabled'
    > {
  onPress: () => void;
}

/** A pressable row of a card or sheet. */
const ListRow: React.FC<ListRowProps> = ({
  label,
  valueLabel,
  onPress,
  icon,
  iconColor,
  description,
  isDestructive,
  children,
  ...pressableProps
}) => (
  <Touchable
    aria-label={label}
    aria-valuetext={valueLabel}
    accessibilityHint={description}
    {...pressableProps}
    onPress={() => onPress()}
  >
    <ListRowContent
      label={label}
      valueLabel={valueLabel}
      icon={icon}
      iconColor={iconColor}
      description={description}
      isDestructive={isDestructive}
    >
      {children}
    </ListRowContent>
  </Touchable>
);

export default ListRow;
