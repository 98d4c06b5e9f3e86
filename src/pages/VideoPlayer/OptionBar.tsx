import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SpeedSheet from '@/components/player/SpeedSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectCurrentSubtitleTrack,
  selectPlaybackSpeed,
} from '@/store/playback/selectors';
import { changeSpeed } from '@/store/playback/transportThunks';
import { selectSettings } from '@/store/settings/selectors';
import { settingsChanged } from '@/store/settings/slice';
import { spacingScale } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';

import OptionButton from './OptionButton';
import SubtitleSheet from './SubtitleSheet';
import { usePlayerLayout } from './usePlayerLayout';

type SheetName = 'speed' | 'subtitles';

interface OptionBarProps {
  mediaFile: MediaFile;
  fillsScreen: boolean;
  onFillsScreenChange: (fillsScreen: boolean) => void;
  onSheetToggle: (isOpen: boolean) => void;
}

/** Speed, subtitles, background play and fit, with the sheets of the first two. */
const OptionBar: React.FC<OptionBarProps> = ({
  mediaFile,
  fillsScreen,
  onFillsScreenChange,
  onSheetToggle,
}) => {
  const dispatch = useAppDispatch();
  const { optionBarHeight } = usePlayerLayout();
  const speed = useAppSelector(selectPlaybackSpeed);
  const track = useAppSelector(selectCurrentSubtitleTrack);
  const { backgroundPlay } = useAppSelector(selectSettings);
  const [openSheet, setOpenSheet] = useState<SheetName>();

  function showSheet(sheetName: SheetName | undefined): void {
    setOpenSheet(sheetName);
    onSheetToggle(sheetName !== undefined);
  }

  return (
    <View style={[styles.bar, { height: optionBarHeight }]}>
      <OptionButton
        icon="speedometer"
        text={`Speed ${speed}×`}
        onPress={() => showSheet('speed')}
      />
      <OptionButton
        icon={track ? 'subtitles' : 'subtitles-outline'}
        text={track?.label ?? 'Subtitles'}
        label={`Subtitles: ${track?.label ?? 'Off'}`}
        isShrinkable
        onPress={() => showSheet('subtitles')}
      />
      {!mediaFile.locked && (
        <OptionButton
          icon="headphones"
          text="Background play"
          isOn={backgroundPlay}
          onPress={() =>
            dispatch(settingsChanged({ backgroundPlay: !backgroundPlay }))
          }
        />
      )}
      <OptionButton
        icon={fillsScreen ? 'fit-to-screen' : 'fit-to-screen-outline'}
        text={fillsScreen ? 'Fill' : 'Fit'}
        onPress={() => onFillsScreenChange(!fillsScreen)}
      />
      <SpeedSheet
        isOpen={openSheet === 'speed'}
        speed={speed}
        onSelect={option => dispatch(changeSpeed(option))}
        onClose={() => showSheet(undefined)}
      />
      <SubtitleSheet
        isOpen={openSheet === 'subtitles'}
        mediaFile={mediaFile}
        onClose={() => showSheet(undefined)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', gap: spacingScale.sm },
});

export default OptionBar;
