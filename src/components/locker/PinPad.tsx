import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacingScale } from '@/styles/tokens';

import Keypad from './Keypad';
import PinDots from './PinDots';
import { usePinPadSizes } from './usePinPadSizes';

const DOTS_MARGIN_TO_GAP_RATIO = 1.5;

interface PinPadProps {
  heading: React.ReactNode;
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  hasError: boolean;
  disabled?: boolean;
  /** An action below the keypad. */
  children?: React.ReactNode;
}

/** A heading, the PIN's dots and the keypad, centred in the available space. */
const PinPad: React.FC<PinPadProps> = ({
  heading,
  value,
  maxLength,
  onChange,
  hasError,
  disabled,
  children,
}) => {
  const { gap } = usePinPadSizes();

  function handleDigitPress(digit: string): void {
    if (value.length < maxLength) {
      onChange(value + digit);
    }
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {heading}
      <View style={{ marginVertical: gap * DOTS_MARGIN_TO_GAP_RATIO }}>
        <PinDots
          dotCount={maxLength}
          filledCount={value.length}
          hasError={hasError}
        />
      </View>
      <Keypad
        onDigitPress={handleDigitPress}
        onDeletePress={() => onChange(value.slice(0, -1))}
        disabled={disabled}
      />
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.gutter,
  },
});

export default PinPad;
