import React from 'react';
import { StyleSheet, Text } from 'react-native';

import { CONTENT_BY_FAILURE } from '@/components/player/PlaybackFailureMessage';
import { useAppSelector } from '@/hooks/redux';
import {
  selectDurationMs,
  selectPlaybackFailure,
  selectPositionMs,
} from '@/store/playback/selectors';
import { COMPACT_FONT_SCALE_LIMIT, palette, typography } from '@/styles/tokens';
import { formatDuration } from '@/utils/format';

/** The position and duration of the current file, or why it does not play. */
const MiniPlayerStatus: React.FC = () => {
  const failure = useAppSelector(selectPlaybackFailure);
  const times = useAppSelector(state =>
    [selectPositionMs(state), selectDurationMs(state)]
      .map(formatDuration)
      .join(' / '),
  );

  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={[styles.status, failure && styles.failure]}
    >
      {failure ? CONTENT_BY_FAILURE[failure].title : times}
    </Text>
  );
};

const styles = StyleSheet.create({
  status: { ...typography.metadata, ...typography.tabular },
  failure: { color: palette.accentText },
});

export default MiniPlayerStatus;
