import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import SeekSlider from '@/components/player/SeekSlider';
import { useSeekBar } from '@/hooks/useSeekBar';
import { spacingScale, typography } from '@/styles/tokens';
import { formatDuration } from '@/utils/format';

/** The seek slider above the elapsed and remaining times. */
const AudioSeekBar: React.FC = () => {
  const seekBar = useSeekBar();
  const { positionMs, durationMs } = seekBar;
  // Subtracting whole seconds makes both times change in the same tick.
  const remainingMs = durationMs - Math.floor(positionMs / 1000) * 1000;

  return (
    <View>
      <SeekSlider {...seekBar} />
      <View aria-hidden style={styles.times}>
        <Text style={styles.time}>{formatDuration(positionMs)}</Text>
        <Text style={styles.time}>{`-${formatDuration(remainingMs)}`}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacingScale.sm,
    pointerEvents: 'none',
  },
  time: { ...typography.metadata, ...typography.tabular },
});

export default AudioSeekBar;
