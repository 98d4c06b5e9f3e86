import React from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/styles/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
const Touchable: React.FC<TouchableProps> = ({ style, ...pressableProps }) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [
      pressableProps.disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
