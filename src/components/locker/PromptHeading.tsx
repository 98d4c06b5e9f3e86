import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { IconName } from '@/components/graphics/Icon';
import IconHalo from '@/components/graphics/IconHalo';
import { useAnnouncement } from '@/components/status/useAnnouncement';
import { palette, spacingScale, typography } from '@/styles/tokens';

import { usePinPadSizes } from './usePinPadSizes';

interface PromptHeadingProps {
  icon: IconName;
  title: string;
  message: React.ReactNode;
  /** Replaces message, and is announced by screen readers. */
  errorMessage?: string;
}

/** The icon, title and sentence above a PIN or recovery input. */
const PromptHeading: React.FC<PromptHeadingProps> = ({
  icon,
  title,
  message,
  errorMessage,
}) => {
  const { haloDiameter, gap } = usePinPadSizes();

  useAnnouncement(errorMessage);

  return (
    <View style={styles.heading}>
      <IconHalo icon={icon} diameter={haloDiameter} />
      <Text role="heading" style={[styles.title, { marginTop: gap }]}>
        {title}
      </Text>
      <Text
        style={[styles.message, errorMessage !== undefined && styles.error]}
      >
        {errorMessage ?? message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  title: { ...typography.headline, textAlign: 'center' },
  message: {
    ...typography.description,
    marginTop: spacingScale.xs,
    textAlign: 'center',
  },
  error: { color: palette.accentText },
});

export default PromptHeading;
