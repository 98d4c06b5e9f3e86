import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette, spacingScale, typography } from '@/styles/tokens';

import CardGroup from './CardGroup';

interface CardSectionProps {
  title: string;
  footnote?: string;
  /** The card's rows. */
  children: React.ReactNode;
}

/** A CardGroup under a small title. */
const CardSection: React.FC<CardSectionProps> = ({
  title,
  footnote,
  children,
}) => (
  <View style={styles.section}>
    <Text role="heading" style={styles.title}>
      {title}
    </Text>
    <CardGroup>{children}</CardGroup>
    {footnote !== undefined && <Text style={styles.footnote}>{footnote}</Text>}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacingScale.sm },
  title: {
    ...typography.cardTitle,
    marginTop: spacingScale.xs,
    paddingHorizontal: spacingScale.xs,
    color: palette.secondaryText,
  },
  footnote: { ...typography.metadata, paddingHorizontal: spacingScale.xs },
});

export default CardSection;
