import React from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import { cornerRadii, iconSizes, palette, spacingScale } from '@/styles/tokens';
import type { MediaLayout } from '@/types/library';

const BORDER_WIDTH = 2;

interface SelectionMarkProps {
  layout: MediaLayout;
  isSelected: boolean;
}

/** The check circle and outline that cover an item during multi-select. */
const SelectionMark: React.FC<SelectionMarkProps> = ({
  layout,
  isSelected,
}) => (
  <View
    style={[
      StyleSheet.absoluteFill,
      styles.outline,
      layout === 'list' && styles.centered,
      isSelected && styles.selectedOutline,
    ]}
  >
    <View style={[styles.circle, isSelected && styles.selectedCircle]}>
      {isSelected && <Icon name="check-bold" size={iconSizes.xs} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  outline: {
    alignItems: 'flex-end',
    padding: spacingScale.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.transparent,
    borderRadius: cornerRadii.card,
    pointerEvents: 'none',
  },
  centered: { justifyContent: 'center' },
  selectedOutline: { borderColor: palette.accentFill },
  circle: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: palette.primaryText,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.lightScrim,
  },
  selectedCircle: { backgroundColor: palette.accentFill },
});

export default SelectionMark;
