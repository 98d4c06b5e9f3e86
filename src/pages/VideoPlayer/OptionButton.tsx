import React from 'react';
import { StyleSheet, Text } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon, { type IconName } from '@/components/graphics/Icon';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import { usePlayerLayout } from './usePlayerLayout';

interface OptionButtonProps {
  icon: IconName;
  text: string;
  /** Read by screen readers in place of text. */
  label?: string;
  /** Makes the button a switch, which is red while on. */
  isOn?: boolean;
  /** Truncates text when the bar is full. */
  isShrinkable?: boolean;
  onPress: () => void;
}

/** An icon with its text beside it in landscape, and below it in portrait. */
const OptionButton: React.FC<OptionButtonProps> = ({
  icon,
  text,
  label = text,
  isOn,
  isShrinkable,
  onPress,
}) => {
  const { isLandscape } = usePlayerLayout();
  const color = isOn ? palette.accentText : palette.primaryText;

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLandscape ? styles.inline : styles.stacked,
        isShrinkable && styles.shrinkable,
      ]}
    >
      <Icon name={icon} size={iconSizes.md} color={color} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[
          isLandscape ? styles.inlineText : typography.tabLabel,
          { color },
        ]}
      >
        {text}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: controlSizes.touchTarget,
    maxWidth: '32%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  shrinkable: { flexShrink: 1 },
  inline: { flexDirection: 'row', gap: spacingScale.sm },
  stacked: { gap: spacingScale.xs },
  inlineText: { ...typography.cardTitle, flexShrink: 1 },
});

export default OptionButton;
