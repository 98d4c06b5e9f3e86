import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import {
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface NoticeCardProps {
  icon: IconName;
  iconColor: string;
  message: string;
  /** Actions at the end of the card. */
  children?: React.ReactNode;
}

/** An inline banner with one sentence. */
const NoticeCard: React.FC<NoticeCardProps> = ({
  icon,
  iconColor,
  message,
  children,
}) => (
  <View style={styles.card}>
    <Icon name={icon} size={iconSizes.md} color={iconColor} />
    <Text style={styles.message}>{message}</Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: cornerRadii.card,
    backgroundColor: palette.cardSurface,
  },
  // With large text, the basis moves the actions to a second line.
  message: { ...typography.caption, flexGrow: 1, flexBasis: '45%' },
});

export default NoticeCard;
