import React from 'react';
import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import Page from '@/components/layout/Page';
import StackHeader from '@/components/layout/StackHeader';
import {
  COMPACT_FONT_SCALE_LIMIT,
  spacingScale,
  typography,
} from '@/styles/tokens';

export interface StepPosition {
  /** Counts from 1. */
  number: number;
  count: number;
}

interface PinStepPageProps {
  /** Also called for Android's back button. */
  onBack: () => void;
  step?: StepPosition;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: React.ReactNode;
  children?: React.ReactNode;
}

/** One step of setting, changing or recovering the PIN. */
const PinStepPage: React.FC<PinStepPageProps> = ({
  onBack,
  step,
  footer,
  children,
}) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <BackButtonHandler onPress={onBack} />
      <StackHeader onBack={onBack}>
        {step && (
          <Text
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.stepLabel}
          >
            Step {step.number} of {step.count}
          </Text>
        )}
      </StackHeader>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.body, { marginBottom: bottom }]}
      >
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </Page>
  );
};

const styles = StyleSheet.create({
  stepLabel: {
    ...typography.caption,
    ...typography.tabular,
    paddingHorizontal: spacingScale.md,
  },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.md,
  },
});

export default PinStepPage;
