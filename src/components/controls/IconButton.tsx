import React from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import { controlSizes, cornerRadii } from '@/styles/tokens';

import Touchable from './Touchable';

const DEFAULT_DIAMETER = 36;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  iconSize?: number;
  /** Draws a circle of this colour behind the icon. */
  fillColor?: string;
  diameter?: number;
  disabled?: boolean;
}

/** An icon with a touch target of at least 44 pt. */
const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  color,
  iconSize,
  fillColor,
  diameter = DEFAULT_DIAMETER,
  disabled,
}) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={styles.target}
  >
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: fillColor },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: cornerRadii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
