import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import { iconSizes, palette, spacingScale, typography } from '@/styles/tokens';

interface StatusLineProps {
  icon: IconName;
  iconColor?: string;
  text: string;
}

const StatusLine: React.FC<StatusLineProps> = ({
  icon,
  iconColor = palette.secondaryText,
  text,
}) => (
  <View style={styles.line}>
    <Icon name={icon} size={iconSizes.xs} color={iconColor} />
    <Text style={styles.text}>{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  text: { ...typography.metadata, ...typography.tabular, flex: 1 },
});

export default StatusLine;
