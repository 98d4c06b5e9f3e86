import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/redux';
import { selectDurationMs, selectPositionMs } from '@/store/playback/selectors';
import { palette } from '@/styles/tokens';

const LINE_HEIGHT = 2;

/** The red line along the bottom of the mini player. */
const MiniPlayerProgress: React.FC = () => {
  const positionMs = useAppSelector(selectPositionMs);
  const durationMs = useAppSelector(selectDurationMs);
  const percent = durationMs > 0 ? (100 * positionMs) / durationMs : 0;
  return <View style={[styles.line, { width: `${percent}%` }]} />;
};

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: LINE_HEIGHT,
    backgroundColor: palette.accentFill,
  },
});

export default MiniPlayerProgress;
