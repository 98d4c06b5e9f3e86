import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';

import { iconSizes, palette } from '@/styles/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph, hidden from screen readers. */
const Icon: React.FC<IconProps> = ({
  name,
  size = iconSizes.lg,
  color = palette.primaryText,
}) => <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;

export default Icon;
