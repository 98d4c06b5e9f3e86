import React from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, palette } from '@/styles/tokens';

import type { IconName } from './Icon';
import IconCircle from './IconCircle';

const INNER_CIRCLE_RATIO = 0.76;
const ICON_RATIO = 0.36;

interface IconHaloProps {
  icon: IconName;
  diameter: number;
}

/** A red icon inside two translucent circles. */
const IconHalo: React.FC<IconHaloProps> = ({ icon, diameter }) => (
  <View style={[styles.circle, { width: diameter, height: diameter }]}>
    <IconCircle
      icon={icon}
      color={palette.accentText}
      iconSize={Math.round(diameter * ICON_RATIO)}
      fillColor={palette.accentHalo}
      diameter={diameter * INNER_CIRCLE_RATIO}
    />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.accentHalo,
  },
});

export default IconHalo;
