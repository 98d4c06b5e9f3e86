import React, { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  PlaybackViews,
  VideoSurfaceProps,
} from '@/types/adapters/playback';

interface MemoryPlaybackViews extends PlaybackViews {
  pictureInPicture: { isSupported: boolean; isActive: boolean };
}

export function createMemoryPlaybackViews(): MemoryPlaybackViews {
  const pictureInPicture = { isSupported: true, isActive: false };

  const VideoSurface: React.FC<VideoSurfaceProps> = ({ ref, ...viewProps }) => {
    useImperativeHandle(ref, () => ({
      async startPictureInPicture() {
        pictureInPicture.isActive = true;
      },
    }));
    return <View testID="video-surface" {...viewProps} />;
  };

  return {
    VideoSurface,
    isPictureInPictureSupported: () => pictureInPicture.isSupported,
    pictureInPicture,
  };
}
