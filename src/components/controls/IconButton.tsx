import React from 'react';
import { StyleSheet } from 'react-native';

import IconCircle, {
  type IconCircleProps,
} from '@/components/graphics/IconCircle';
import { controlSizes } from '@/styles/tokens';

import Touchable from './Touchable';

interface IconButtonProps extends IconCircleProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** An icon with a touch target of at least 44 pt. */
const IconButton: React.FC<IconButtonProps> = ({
  label,
  onPress,
  disabled,
  ...circleProps
}) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={styles.target}
  >
    <IconCircle {...circleProps} />
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
