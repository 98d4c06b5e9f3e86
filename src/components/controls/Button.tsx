import React from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  Text,
  type ViewStyle,
} from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import Touchable from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** "primary" is red, for a screen's one main action; "pill" suits a page header. */
  variant?: 'primary' | 'secondary' | 'pill' | 'link';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button. */
const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  style,
}) => (
  <Touchable
    aria-label={label}
    aria-busy={isLoading}
    onPress={() => onPress()}
    disabled={disabled || isLoading}
    style={[styles.base, styles[variant], style]}
  >
    {isLoading && <ActivityIndicator color={palette.primaryText} />}
    {icon && (
      <Icon
        name={icon}
        size={iconSizes.sm}
        color={variant === 'link' ? palette.accentText : palette.primaryText}
      />
    )}
    <Text
      maxFontSizeMultiplier={
        variant === 'pill' ? COMPACT_FONT_SCALE_LIMIT : undefined
      }
      style={[labelStyles[variant], labelStyles.base]}
    >
      {label}
    </Text>
  </Touchable>
);

const blockStyle = {
  minHeight: controlSizes.button,
  paddingHorizontal: spacingScale.xl,
  borderRadius: cornerRadii.card,
};

const styles = StyleSheet.create({
  base: {
    minHeight: controlSizes.touchTarget,
    minWidth: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  primary: { ...blockStyle, backgroundColor: palette.accentFill },
  secondary: { ...blockStyle, backgroundColor: palette.controlFill },
  pill: {
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
  link: {},
});

const labelStyles = StyleSheet.create({
  base: { flexShrink: 1, textAlign: 'center' },
  primary: typography.button,
  secondary: typography.bodyStrong,
  pill: typography.cardTitle,
  link: { ...typography.cardTitle, color: palette.accentText },
});

export default Button;
