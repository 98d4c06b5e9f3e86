import { Picker } from '@react-native-picker/picker';
import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import ListRow from '@/components/rows/ListRow';
import {
  fontFamilies,
  motionDurationsMs,
  palette,
  spacingScale,
} from '@/styles/tokens';

import RowChevron from '../RowChevron';
import type { PlatformPickerRowProps } from './types';

const WHEEL_FONT_SIZE = 20;
const WHEEL_ENTRANCE = FadeIn.duration(motionDurationsMs.medium);

/** iOS's picker: a wheel that opens below the row, as in the system's forms. */
const WheelPickerRow: React.FC<PlatformPickerRowProps> = ({
  label,
  icon,
  optionLabels,
  selectedIndex,
  onSelect,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  // The wheel ignores Dynamic Type and accepts only an integer size.
  const fontSize = Math.round(
    WHEEL_FONT_SIZE * useWindowDimensions().fontScale,
  );

  return (
    <View>
      <ListRow
        label={label}
        icon={icon}
        valueLabel={optionLabels[selectedIndex]}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowChevron direction={isExpanded ? 'up' : 'down'} />
      </ListRow>
      {isExpanded && (
        <Animated.View entering={WHEEL_ENTRANCE} style={styles.wheel}>
          <Picker
            accessibilityLabel={label}
            selectedValue={selectedIndex}
            onValueChange={(_value, index) => onSelect(index)}
            itemStyle={[styles.wheelItem, { fontSize }]}
          >
            {optionLabels.map((optionLabel, index) => (
              <Picker.Item
                key={optionLabel}
                label={optionLabel}
                value={index}
              />
            ))}
          </Picker>
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  wheel: { paddingHorizontal: spacingScale.sm },
  wheelItem: { fontFamily: fontFamilies.medium, color: palette.primaryText },
});

export default WheelPickerRow;
