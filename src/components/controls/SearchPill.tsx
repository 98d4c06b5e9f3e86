import React from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import {
  controlSizes,
  cornerRadii,
  fontFamilies,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface SearchPillProps extends TextInputProps {
  /** Also the input's label for screen readers. */
  placeholder: string;
  isLarge?: boolean;
  /** Buttons at the end of the pill. */
  children?: React.ReactNode;
}

/** A round search input. */
const SearchPill: React.FC<SearchPillProps> = ({
  isLarge,
  children,
  ...inputProps
}) => (
  <View style={[styles.pill, isLarge && styles.largePill]}>
    <Icon name="magnify" size={iconSizes.md} color={palette.secondaryText} />
    <TextInput
      aria-label={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance="dark"
      returnKeyType="search"
      placeholderTextColor={palette.secondaryText}
      selectionColor={palette.accentFill}
      style={styles.input}
      {...inputProps}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  pill: {
    minHeight: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
  largePill: { minHeight: controlSizes.row },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacingScale.sm,
    paddingVertical: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: palette.primaryText,
  },
});

export default SearchPill;
