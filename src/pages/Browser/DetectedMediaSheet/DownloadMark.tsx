import React from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import { cornerRadii, iconSizes, palette } from '@/styles/tokens';

const DIAMETER = 32;

interface DownloadMarkProps {
  isPrimary: boolean;
}

/** The round download icon at the end of a pressable row. */
const DownloadMark: React.FC<DownloadMarkProps> = ({ isPrimary }) => (
  <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
    <Icon name="download" size={iconSizes.sm} />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
  primaryCircle: { backgroundColor: palette.accentFill },
});

export default DownloadMark;
