import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import SeekSlider from '@/components/player/SeekSlider';
import { useSeekBar } from '@/hooks/useSeekBar';
import {
  COMPACT_FONT_SCALE_LIMIT,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { formatDuration } from '@/utils/format';

interface VideoSeekBarProps {
  onDraggingChange: (isDragging: boolean) => void;
}

/** The seek slider between capsules with the position and the duration. */
const VideoSeekBar: React.FC<VideoSeekBarProps> = ({ onDraggingChange }) => {
  const seekBar = useSeekBar();

  function handleDragStart(positionMs: number): void {
    onDraggingChange(true);
    seekBar.onDragStart(positionMs);
  }

  function handleSeek(positionMs: number): void {
    onDraggingChange(false);
    seekBar.onSeek(positionMs);
  }

  return (
    <View style={styles.row}>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.capsule}
      >
        {formatDuration(seekBar.positionMs)}
      </Text>
      <View style={styles.slider}>
        <SeekSlider
          {...seekBar}
          onDragStart={handleDragStart}
          onSeek={handleSeek}
        />
      </View>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.capsule}
      >
        {formatDuration(seekBar.durationMs)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  slider: { flex: 1 },
  capsule: {
    ...typography.metadata,
    ...typography.tabular,
    color: palette.primaryText,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: cornerRadii.card,
  },
});

export default VideoSeekBar;
