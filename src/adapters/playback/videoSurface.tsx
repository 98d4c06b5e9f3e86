import { VideoView } from 'expo-video';
import React, {
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { StyleSheet } from 'react-native';

import type { AppLifecycle } from '@/types/adapters/device';
import type { VideoSurfaceProps } from '@/types/adapters/playback';

import type { NativeMediaPlayer } from './mediaPlayer';
import { usePictureInPictureExit } from './usePictureInPictureExit';

export function createNativeVideoSurface(
  { subscribeToVideoPlayer, getVideoPlayer }: NativeMediaPlayer,
  appLifecycle: AppLifecycle,
): React.FC<VideoSurfaceProps> {
  const VideoSurface: React.FC<VideoSurfaceProps> = ({ ref, ...viewProps }) => {
    const viewRef = useRef<VideoView>(null);
    const player = useSyncExternalStore(subscribeToVideoPlayer, getVideoPlayer);
    const handleExit = usePictureInPictureExit(player, appLifecycle);

    useImperativeHandle(ref, () => ({
      startPictureInPicture: async () =>
        viewRef.current?.startPictureInPicture(),
    }));

    return player ? (
      <VideoView
        {...viewProps}
        ref={viewRef}
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        onPictureInPictureStop={handleExit}
        style={StyleSheet.absoluteFill}
      />
    ) : null;
  };
  return VideoSurface;
}
