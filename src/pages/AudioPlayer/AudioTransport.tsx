import React from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { usePlayButton } from '@/hooks/usePlayButton';
import {
  selectNextQueueId,
  selectRepeatMode,
} from '@/store/playback/selectors';
import { playNextItem, playPreviousItem } from '@/store/playback/sessionThunks';
import { repeatModeCycled } from '@/store/playback/slice';
import { iconSizes, palette, spacingScale } from '@/styles/tokens';

import SpeedButton from './SpeedButton';

const PLAY_BUTTON_DIAMETER = 76;
const SKIP_BUTTON_DIAMETER = 52;

const REPEAT_BUTTONS = {
  off: { icon: 'repeat', label: 'Repeat: off', color: palette.secondaryText },
  all: { icon: 'repeat', label: 'Repeat: all', color: palette.accentText },
  one: { icon: 'repeat-once', label: 'Repeat: one', color: palette.accentText },
} as const;

/** Repeat, previous, play, next and speed. */
const AudioTransport: React.FC = () => {
  const dispatch = useAppDispatch();
  const playButtonProps = usePlayButton();
  const repeatMode = useAppSelector(selectRepeatMode);
  const nextId = useAppSelector(selectNextQueueId);

  return (
    <View style={styles.row}>
      <IconButton
        {...REPEAT_BUTTONS[repeatMode]}
        onPress={() => dispatch(repeatModeCycled())}
      />
      <IconButton
        icon="skip-previous"
        label="Previous"
        iconSize={iconSizes.xxl}
        diameter={SKIP_BUTTON_DIAMETER}
        onPress={() => dispatch(playPreviousItem())}
      />
      <IconButton
        {...playButtonProps}
        iconSize={iconSizes.xxl}
        diameter={PLAY_BUTTON_DIAMETER}
        fillColor={palette.accentFill}
      />
      <IconButton
        icon="skip-next"
        label="Next"
        iconSize={iconSizes.xxl}
        diameter={SKIP_BUTTON_DIAMETER}
        disabled={nextId === undefined}
        onPress={() => dispatch(playNextItem())}
      />
      <SpeedButton />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacingScale.sm,
  },
});

export default AudioTransport;
