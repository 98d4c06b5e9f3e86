import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { controlSizes, spacingScale, typography } from '@/styles/tokens';

interface SectionHeaderProps {
  title: string;
  /** A link or count at the end of the row. */
  children?: React.ReactNode;
}

/** The title of a section within a page. */
const SectionHeader: React.FC<SectionHeaderProps> = ({ title, children }) => (
  <View style={styles.row}>
    <Text role="heading" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacingScale.md,
  },
  title: { ...typography.section, flexGrow: 1 },
});

export default SectionHeader;
