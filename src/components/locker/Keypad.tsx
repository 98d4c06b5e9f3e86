import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import {
  COMPACT_FONT_SCALE_LIMIT,
  cornerRadii,
  palette,
  typography,
} from '@/styles/tokens';

import { usePinPadSizes } from './usePinPadSizes';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
  disabled?: boolean;
}

/** Ten digit keys and a delete key, in a phone's order. */
const Keypad: React.FC<KeypadProps> = ({
  onDigitPress,
  onDeletePress,
  disabled,
}) => {
  const { keyDiameter, gap } = usePinPadSizes();
  const keyStyle = [styles.key, { width: keyDiameter, height: keyDiameter }];
  const rowStyle = [styles.row, { gap: 2 * gap }];

  const renderDigitKey = (digit: string): React.ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigitPress(digit)}
      disabled={disabled}
      style={[keyStyle, styles.digitKey]}
    >
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={typography.keypadDigit}
      >
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete digit"
          onPress={onDeletePress}
          disabled={disabled}
          style={keyStyle}
        >
          <Icon
            name="backspace-outline"
            size={typography.keypadDigit.fontSize}
          />
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
  digitKey: { backgroundColor: palette.cardSurface },
});

export default Keypad;
