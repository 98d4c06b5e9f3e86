import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';

import GestureZone from './GestureZone';
import LevelIndicator from './LevelIndicator';
import { useLevelControl } from './useLevelControl';

interface GestureLayerProps {
  /** Leaves only the single tap. */
  isLocked: boolean;
  onTap: () => void;
  /** Called when a swipe or a double tap is recognised. */
  onGestureStart: () => void;
}

/** The two halves of the screen. Each level's indicator is on the opposite half, so the finger does not cover it. */
const GestureLayer: React.FC<GestureLayerProps> = zoneProps => {
  const { brightnessControl, volumeControl } = useAdapters();
  const brightness = useLevelControl(brightnessControl);
  const volume = useLevelControl(volumeControl);

  return (
    <View style={styles.layer}>
      <GestureZone
        {...zoneProps}
        label="Brightness"
        level={brightness}
        skipDirection={-1}
      />
      <GestureZone
        {...zoneProps}
        label="Volume"
        level={volume}
        skipDirection={1}
      />
      {brightness.isChanging && (
        <LevelIndicator
          side="right"
          icon="brightness-6"
          percent={brightness.percent}
        />
      )}
      {volume.isChanging && (
        <LevelIndicator
          side="left"
          icon={volume.percent === 0 ? 'volume-off' : 'volume-high'}
          percent={volume.percent}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});

export default GestureLayer;
