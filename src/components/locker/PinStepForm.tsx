import React, { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { spacingScale } from '@/styles/tokens';

/** The space above a focused input that keeps its label in view. */
const LABEL_HEIGHT = spacingScale.xxl;

/** The fields of a PinStepPage. It scrolls the focused field above the keyboard. */
const PinStepForm: React.FC<React.PropsWithChildren> = ({ children }) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top) =>
            scrollViewRef.current?.scrollTo({ y: top - LABEL_HEIGHT }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.gutter,
    paddingBottom: spacingScale.sm,
  },
});

export default PinStepForm;
