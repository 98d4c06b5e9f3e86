import React, { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {
  cornerRadii,
  motionDurationsMs,
  palette,
  spacingScale,
} from '@/styles/tokens';
import { playHaptic } from '@/utils/haptics';

const DOT_DIAMETER = 14;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_TIMING = {
  duration: motionDurationsMs.medium / SHAKE_OFFSETS.length,
};

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** Turning true shakes the dots and plays the error haptic. */
  hasError: boolean;
}

/** One dot for each digit. It receives no digits, so the view tree never holds the PIN. */
const PinDots: React.FC<PinDotsProps> = ({
  dotCount,
  filledCount,
  hasError,
}) => {
  const inputRef = useRef<OtpInputRef>(null);
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  useEffect(() => {
    inputRef.current?.setValue('0'.repeat(filledCount));
  }, [filledCount]);

  useEffect(() => {
    if (hasError) {
      playHaptic('error');
      const steps = SHAKE_OFFSETS.map(offset =>
        withTiming(offset, SHAKE_STEP_TIMING),
      );
      offsetX.set(withSequence(...steps));
    }
  }, [hasError, offsetX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${filledCount} of ${dotCount} digits entered`}
      style={shakeStyle}
    >
      <View aria-hidden style={styles.display}>
        <OtpInput
          ref={inputRef}
          numberOfDigits={dotCount}
          autoFocus={false}
          textInputProps={{
            editable: false,
            autoComplete: 'off',
            style: styles.hidden,
          }}
          theme={{
            containerStyle: styles.row,
            pinCodeContainerStyle: styles.dot,
            filledPinCodeContainerStyle: styles.filledDot,
            pinCodeTextStyle: styles.hidden,
          }}
        />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  display: { pointerEvents: 'none' },
  row: { width: 'auto', gap: spacingScale.lg },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: cornerRadii.pill,
    borderColor: palette.outline,
  },
  filledDot: {
    backgroundColor: palette.primaryText,
    borderColor: palette.primaryText,
  },
  hidden: { display: 'none' },
});

export default PinDots;
