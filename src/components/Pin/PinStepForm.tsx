import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacingScale } from '@/styles/tokens';

/** The scrolling fields of a PinStepPage. */
const PinStepForm: React.FC<React.PropsWithChildren> = ({ children }) => (
  <ScrollView
    alwaysBounceVertical={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.gutter,
    paddingBottom: spacingScale.sm,
  },
});

export default PinStepForm;
