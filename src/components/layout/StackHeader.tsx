import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import IconButton from '@/components/controls/IconButton';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface StackHeaderProps {
  title?: string;
  onBack: () => void;
  /** Actions at the end of the row. */
  children?: React.ReactNode;
}

/** The app bar of a pushed screen; use it inside Page. */
const StackHeader: React.FC<StackHeaderProps> = ({
  title,
  onBack,
  children,
}) => (
  <Appbar style={styles.bar}>
    <IconButton
      icon="chevron-left"
      iconSize={iconSizes.xl}
      label="Back"
      onPress={onBack}
    />
    <View style={styles.titleArea}>
      {title !== undefined && (
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={typography.section}
        >
          {title}
        </Text>
      )}
    </View>
    {children}
  </Appbar>
);

const styles = StyleSheet.create({
  bar: {
    height: controlSizes.row,
    marginTop: spacingScale.xs,
    backgroundColor: palette.transparent,
  },
  titleArea: { flex: 1, paddingHorizontal: spacingScale.xs },
});

export default StackHeader;
