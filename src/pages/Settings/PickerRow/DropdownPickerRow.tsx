import { Picker } from '@react-native-picker/picker';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ListRowContent from '@/components/rows/ListRowContent';
import { palette, typography } from '@/styles/tokens';

import RowChevron from '../RowChevron';
import type { PlatformPickerRowProps } from './types';

/** Android's picker: the opaque row covers the spinner, which receives the tap and opens its menu. */
const DropdownPickerRow: React.FC<PlatformPickerRowProps> = ({
  label,
  icon,
  optionLabels,
  selectedIndex,
  onSelect,
}) => {
  // A Pressable would become the touch responder and cancel the spinner's tap.
  const [isPressed, setIsPressed] = useState(false);

  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={selectedIndex}
        onValueChange={(_value, index) => onSelect(index)}
        style={StyleSheet.absoluteFill}
      >
        {optionLabels.map((optionLabel, index) => (
          <Picker.Item
            key={optionLabel}
            label={optionLabel}
            value={index}
            color={
              index === selectedIndex ? palette.accentText : palette.primaryText
            }
            style={styles.menuItem}
          />
        ))}
      </Picker>
      <View aria-hidden style={[styles.overlay, isPressed && styles.pressed]}>
        <ListRowContent
          label={label}
          icon={icon}
          valueLabel={optionLabels[selectedIndex]}
        >
          <RowChevron direction="down" />
        </ListRowContent>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  menuItem: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    backgroundColor: palette.elevatedSurface,
  },
  overlay: { backgroundColor: palette.cardSurface, pointerEvents: 'none' },
  pressed: { backgroundColor: palette.elevatedSurface },
});

export default DropdownPickerRow;
