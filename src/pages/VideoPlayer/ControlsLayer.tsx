import { LinearGradient } from 'expo-linear-gradient';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/styles/tokens';

import FadingLayer from './FadingLayer';
import { usePlayerLayout } from './usePlayerLayout';

const SCRIM_COLORS = [
  palette.artworkLabel,
  palette.faintScrim,
  palette.faintScrim,
  palette.artworkLabel,
] as const;
const SCRIM_LOCATIONS = [0, 0.3, 0.55, 0.95] as const;

interface ControlsLayerProps {
  header: React.ReactNode;
  /** The bars at the bottom. */
  children: React.ReactNode;
  /** Called at the start of each touch on a control. */
  onTouch: () => void;
}

/** Arranges the top and bottom bars on a scrim, inside the safe area. */
const ControlsLayer: React.FC<ControlsLayerProps> = ({
  header,
  children,
  onTouch,
}) => {
  const { topInset, bottomInset, sideInset } = usePlayerLayout();

  function handleTouchCapture(): boolean {
    onTouch();
    return false;
  }

  return (
    <FadingLayer
      onStartShouldSetResponderCapture={handleTouchCapture}
      style={styles.layer}
    >
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={styles.scrim}
      />
      <View
        style={[
          styles.bar,
          { marginTop: topInset, marginHorizontal: sideInset },
        ]}
      >
        {header}
      </View>
      <View
        style={[
          styles.bar,
          { marginBottom: bottomInset, marginHorizontal: sideInset },
        ]}
      >
        {children}
      </View>
    </FadingLayer>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'space-between' },
  // On Android, a touch on a view without a background also reaches the gestures beneath it.
  bar: { backgroundColor: palette.invisibleFill },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default ControlsLayer;
