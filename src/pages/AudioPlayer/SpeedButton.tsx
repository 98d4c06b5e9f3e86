import React, { useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import SpeedSheet from '@/components/player/SpeedSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectPlaybackSpeed } from '@/store/playback/selectors';
import { changeSpeed } from '@/store/playback/transportThunks';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  typography,
} from '@/styles/tokens';

/** The current speed, which opens the sheet of speeds. */
const SpeedButton: React.FC = () => {
  const dispatch = useAppDispatch();
  const speed = useAppSelector(selectPlaybackSpeed);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Speed ${speed}×`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={typography.button}
        >
          {`${speed}×`}
        </Text>
      </Touchable>
      <SpeedSheet
        isOpen={isSheetOpen}
        speed={speed}
        onSelect={option => dispatch(changeSpeed(option))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SpeedButton;
