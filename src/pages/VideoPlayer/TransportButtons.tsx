import React from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { SKIP_INTERVAL_MS } from '@/constants/playback';
import { useAppDispatch } from '@/hooks/redux';
import { usePlayButton } from '@/hooks/usePlayButton';
import { seekByOffset } from '@/store/playback/transportThunks';
import { cornerRadii, iconSizes, palette } from '@/styles/tokens';

import FadingLayer from './FadingLayer';

const PLAY_BUTTON_DIAMETER = 72;
const SKIP_BUTTON_DIAMETER = 56;
const RING_WIDTH = 2;
const MAX_ROW_WIDTH = 316;

interface TransportButtonsProps {
  onSkip: () => void;
}

/** The ringed play button between the two skip buttons. */
const TransportButtons: React.FC<TransportButtonsProps> = ({ onSkip }) => {
  const dispatch = useAppDispatch();
  const playButtonProps = usePlayButton();

  function handleSkip(offsetMs: number): void {
    dispatch(seekByOffset(offsetMs));
    onSkip();
  }

  return (
    <FadingLayer style={styles.layer}>
      <View style={styles.row}>
        <IconButton
          icon="rewind-10"
          label="Back 10 seconds"
          iconSize={iconSizes.xxl}
          diameter={SKIP_BUTTON_DIAMETER}
          onPress={() => handleSkip(-SKIP_INTERVAL_MS)}
        />
        <View style={styles.ring}>
          <IconButton
            {...playButtonProps}
            iconSize={iconSizes.xxl}
            diameter={PLAY_BUTTON_DIAMETER}
            fillColor={palette.lightScrim}
          />
        </View>
        <IconButton
          icon="fast-forward-10"
          label="Forward 10 seconds"
          iconSize={iconSizes.xxl}
          diameter={SKIP_BUTTON_DIAMETER}
          onPress={() => handleSkip(SKIP_INTERVAL_MS)}
        />
      </View>
    </FadingLayer>
  );
};

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
  row: {
    width: '70%',
    maxWidth: MAX_ROW_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  ring: {
    borderWidth: RING_WIDTH,
    borderColor: palette.primaryText,
    borderRadius: cornerRadii.pill,
  },
});

export default TransportButtons;
