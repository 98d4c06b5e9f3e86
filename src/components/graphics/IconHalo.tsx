import React from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, palette } from '@/styles/tokens';

import Icon, { type IconName } from './Icon';

const INNER_CIRCLE_RATIO = 0.76;
const ICON_RATIO = 0.36;

interface IconHaloProps {
  icon: IconName;
  diameter: number;
}

/** A red icon inside two translucent circles. */
const IconHalo: React.FC<IconHaloProps> = ({ icon, diameter }) => {
  const innerDiameter = diameter * INNER_CIRCLE_RATIO;
  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      <View
        style={[styles.circle, { width: innerDiameter, height: innerDiameter }]}
      >
        <Icon
          name={icon}
          size={Math.round(diameter * ICON_RATIO)}
          color={palette.accentText}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.accentHalo,
  },
});

export default IconHalo;
