import React from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import type { IconName } from '@/components/graphics/Icon';
import IconHalo from '@/components/graphics/IconHalo';
import { useKeyboardHeight } from '@/components/layout/useKeyboardHeight';
import { spacingScale, typography } from '@/styles/tokens';

const HALO_DIAMETER = 116;
const MAX_TEXT_WIDTH = 272;

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Space to keep clear below the content, such as the tab bar's height. */
  bottomInset?: number;
  /** The buttons that resolve the state. */
  children?: React.ReactNode;
}

/** An empty, error or offline state, centred in the available space. */
const StatusMessage: React.FC<StatusMessageProps> = ({
  icon,
  title,
  message,
  bottomInset = 0,
  children,
}) => {
  const paddingBottom =
    Math.max(bottomInset, useKeyboardHeight()) + spacingScale.xl;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <IconHalo icon={icon} diameter={HALO_DIAMETER} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.message}>{message}</Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xl,
  },
  title: {
    ...typography.sheetTitle,
    marginTop: spacingScale.xl,
    textAlign: 'center',
  },
  message: {
    ...typography.description,
    maxWidth: MAX_TEXT_WIDTH,
    marginTop: spacingScale.sm,
    textAlign: 'center',
  },
  actions: {
    marginTop: spacingScale.xl,
    alignItems: 'center',
    gap: spacingScale.sm,
  },
});

export default StatusMessage;
