import React from 'react';
import { StyleSheet } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import {
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
} from '@/styles/tokens';

import FadingLayer from './FadingLayer';
import { usePlayerLayout } from './usePlayerLayout';

const BUTTON_DIAMETER = 48;

interface LockButtonProps {
  isLocked: boolean;
  onPress: () => void;
}

/** Locks the controls. It is at mid-left in landscape; in portrait that would overlap the skip button. */
const LockButton: React.FC<LockButtonProps> = ({ isLocked, onPress }) => {
  const { isLandscape, height, topInset, sideInset } = usePlayerLayout();
  const paddingTop = isLandscape
    ? (height - BUTTON_DIAMETER) / 2
    : topInset + controlSizes.touchTarget + spacingScale.md;
  const unlockedFill = isLandscape ? palette.lightScrim : palette.controlFill;

  return (
    <FadingLayer style={[styles.layer, { paddingTop, paddingLeft: sideInset }]}>
      <IconButton
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label={isLocked ? 'Unlock controls' : 'Lock controls'}
        iconSize={iconSizes.md}
        diameter={BUTTON_DIAMETER}
        fillColor={isLocked ? palette.accentFill : unlockedFill}
        onPress={onPress}
      />
    </FadingLayer>
  );
};

const styles = StyleSheet.create({
  layer: { alignItems: 'flex-start' },
});

export default LockButton;
