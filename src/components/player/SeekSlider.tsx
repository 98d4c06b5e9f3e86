import Slider from '@react-native-community/slider';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import AdjustableView from '@/components/controls/AdjustableView';
import { SKIP_INTERVAL_MS } from '@/constants/playback';
import { controlSizes, palette } from '@/styles/tokens';
import { formatDuration } from '@/utils/format';

const THUMB_DIAMETER = 14;

export interface SeekSliderProps {
  positionMs: number;
  /** 0, for an unknown duration, disables the slider. */
  durationMs: number;
  onDragStart: (positionMs: number) => void;
  onDrag: (positionMs: number) => void;
  onSeek: (positionMs: number) => void;
}

/** The track and thumb of a seek bar. A screen reader moves it by the skip interval. */
const SeekSlider: React.FC<SeekSliderProps> = ({
  positionMs,
  durationMs,
  onDragStart,
  onDrag,
  onSeek,
}) => (
  <AdjustableView
    label="Position"
    valueText={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
    onAdjust={direction => onSeek(positionMs + direction * SKIP_INTERVAL_MS)}
  >
    <View aria-hidden>
      <Slider
        testID="seek-slider"
        value={durationMs > 0 ? Math.min(positionMs / durationMs, 1) : 0}
        disabled={durationMs === 0}
        tapToSeek
        onSlidingStart={fraction => onDragStart(fraction * durationMs)}
        onValueChange={fraction => onDrag(fraction * durationMs)}
        onSlidingComplete={fraction => onSeek(fraction * durationMs)}
        minimumTrackTintColor={palette.accentFill}
        maximumTrackTintColor={palette.translucentTrack}
        thumbTintColor={palette.accentFill}
        thumbSize={THUMB_DIAMETER}
        style={styles.slider}
      />
    </View>
  </AdjustableView>
);

const styles = StyleSheet.create({
  slider: { height: controlSizes.touchTarget },
});

export default SeekSlider;
