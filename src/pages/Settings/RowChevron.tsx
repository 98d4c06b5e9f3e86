import React from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import { iconSizes, palette, spacingScale } from '@/styles/tokens';

interface RowChevronProps {
  direction: 'right' | 'down' | 'up';
}

/** Points right on a row that opens a screen or dialog, and down on one that opens in place. */
const RowChevron: React.FC<RowChevronProps> = ({ direction }) => (
  <View style={styles.chevron}>
    <Icon
      name={`chevron-${direction}`}
      size={iconSizes.md}
      color={palette.neutralFill}
    />
  </View>
);

const styles = StyleSheet.create({
  // Cancels the glyph's side bearings.
  chevron: { marginHorizontal: -spacingScale.xs },
});

export default RowChevron;
