import React from 'react';
import { StyleSheet, View } from 'react-native';

import SubtitleText from '@/components/player/SubtitleText';
import { useAppSelector } from '@/hooks/redux';
import { getCueTextAt } from '@/services/subtitles/getCueTextAt';
import {
  selectCurrentSubtitleTrack,
  selectPositionMs,
} from '@/store/playback/selectors';
import { selectSettings } from '@/store/settings/selectors';
import { controlSizes, spacingScale } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';

import { usePlayerLayout } from './usePlayerLayout';
import { useSubtitleCues } from './useSubtitleCues';

interface SubtitleLayerProps {
  mediaFile: MediaFile;
  fillsScreen: boolean;
  isAboveControls: boolean;
}

/** The current cue: below the video frame when it fits there, and otherwise over the frame's lower edge. */
const SubtitleLayer: React.FC<SubtitleLayerProps> = ({
  mediaFile: { width, height },
  fillsScreen,
  isAboveControls,
}) => {
  const layout = usePlayerLayout();
  const { subtitleScale } = useAppSelector(selectSettings);
  const cues = useSubtitleCues(
    useAppSelector(selectCurrentSubtitleTrack)?.path,
  );
  const text = useAppSelector(state =>
    getCueTextAt(cues, selectPositionMs(state)),
  );

  if (text === '') {
    return null;
  }

  const pictureHeight =
    width && height && !fillsScreen
      ? (layout.width * height) / width
      : layout.height;
  const bottomClearance = isAboveControls
    ? layout.optionBarHeight + controlSizes.touchTarget
    : spacingScale.lg;

  return (
    <View
      testID="subtitle-cue"
      style={[
        styles.layer,
        {
          paddingHorizontal: layout.sideInset - spacingScale.sm,
          paddingBottom: layout.bottomInset + bottomClearance,
        },
      ]}
    >
      <View
        style={[styles.spacer, { height: (layout.height + pictureHeight) / 2 }]}
      />
      <SubtitleText text={text} scale={subtitleScale} />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    gap: spacingScale.md,
    pointerEvents: 'none',
  },
  spacer: { flexShrink: 1 },
});

export default SubtitleLayer;
