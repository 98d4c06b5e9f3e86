import React from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii } from '@/styles/tokens';

import Icon, { type IconName } from './Icon';

const DEFAULT_DIAMETER = 36;

export interface IconCircleProps {
  icon: IconName;
  color?: string;
  iconSize?: number;
  /** Without it, the circle is transparent. */
  fillColor?: string;
  diameter?: number;
}

/** A decorative icon centred in a circle. */
const IconCircle: React.FC<IconCircleProps> = ({
  icon,
  color,
  iconSize,
  fillColor,
  diameter = DEFAULT_DIAMETER,
}) => (
  <View
    style={[
      styles.circle,
      { width: diameter, height: diameter, backgroundColor: fillColor },
    ]}
  >
    <Icon name={icon} size={iconSize} color={color} />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
});

export default IconCircle;
