import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface PageHeaderProps {
  title: string;
  /** Actions at the end of the row. */
  children?: React.ReactNode;
}

/** The large title of a tab. */
const PageHeader: React.FC<PageHeaderProps> = ({ title, children }) => (
  <View style={styles.header}>
    <Text
      role="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.title}
    >
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: controlSizes.row,
    marginTop: spacingScale.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacingScale.gutter,
  },
  title: { ...typography.pageTitle, flex: 1 },
});

export default PageHeader;
