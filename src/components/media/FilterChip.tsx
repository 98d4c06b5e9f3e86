import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive filters; red when selected. */
const FilterChip: React.FC<FilterChipProps> = ({
  label,
  isSelected,
  onPress,
}) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.target}
  >
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={typography.cardTitle}
      >
        {label}
      </Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minHeight: controlSizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
  selectedChip: { backgroundColor: palette.accentFill },
});

export default FilterChip;
