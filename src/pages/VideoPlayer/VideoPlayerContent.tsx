import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import Page from '@/components/layout/Page';
import StackHeader from '@/components/layout/StackHeader';
import PlaybackFailureMessage from '@/components/player/PlaybackFailureMessage';
import { useAdapters } from '@/hooks/useAdapters';
import { usePlaybackFailure } from '@/hooks/usePlaybackFailure';
import type { VideoSurfaceHandle } from '@/types/adapters/playback';
import type { MediaFile } from '@/types/library';

import ControlsLayer from './ControlsLayer';
import GestureLayer from './GestureLayer';
import LockButton from './LockButton';
import OptionBar from './OptionBar';
import SubtitleLayer from './SubtitleLayer';
import TitleBar from './TitleBar';
import TransportButtons from './TransportButtons';
import { useControlsVisibility } from './useControlsVisibility';
import VideoSeekBar from './VideoSeekBar';

interface VideoPlayerContentProps {
  mediaFile: MediaFile;
}

/** The video surface, with the gesture, subtitle and control layers above it. */
const VideoPlayerContent: React.FC<VideoPlayerContentProps> = ({
  mediaFile,
}) => {
  const navigation = useNavigation();
  const { VideoSurface } = useAdapters();
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const [fillsScreen, setFillsScreen] = useState(false);
  const [areControlsLocked, setAreControlsLocked] = useState(false);
  const controls = useControlsVisibility();
  const failureProps = usePlaybackFailure();

  function handleLockPress(): void {
    setAreControlsLocked(!areControlsLocked);
    controls.showControls();
  }

  if (failureProps) {
    return (
      <Page>
        <StackHeader title={mediaFile.name} onBack={navigation.goBack} />
        <PlaybackFailureMessage {...failureProps} />
      </Page>
    );
  }

  const showsAllControls = controls.isVisible && !areControlsLocked;
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View style={StyleSheet.absoluteFill}>
        <StatusBar style="light" hidden />
        <VideoSurface
          ref={surfaceRef}
          contentFit={fillsScreen ? 'cover' : 'contain'}
          allowsPictureInPicture={!mediaFile.locked}
        />
        <GestureLayer
          isLocked={areControlsLocked}
          onTap={
            controls.isVisible ? controls.hideControls : controls.showControls
          }
          onGestureStart={controls.hideControls}
        />
        {showsAllControls && (
          <ControlsLayer
            onTouch={controls.showControls}
            header={<TitleBar mediaFile={mediaFile} surfaceRef={surfaceRef} />}
          >
            <VideoSeekBar onDraggingChange={controls.setIsHeld} />
            <OptionBar
              mediaFile={mediaFile}
              fillsScreen={fillsScreen}
              onFillsScreenChange={setFillsScreen}
              onSheetToggle={controls.setIsHeld}
            />
          </ControlsLayer>
        )}
        <SubtitleLayer
          mediaFile={mediaFile}
          fillsScreen={fillsScreen}
          isAboveControls={showsAllControls}
        />
        {showsAllControls && (
          <TransportButtons onSkip={controls.showControls} />
        )}
        {controls.isVisible && (
          <LockButton isLocked={areControlsLocked} onPress={handleLockPress} />
        )}
        {areControlsLocked && (
          <BackButtonHandler onPress={controls.showControls} />
        )}
      </View>
    </LayoutAnimationConfig>
  );
};

export default VideoPlayerContent;
