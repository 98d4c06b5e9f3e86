import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  PlaybackAdapters,
  PlaybackViews,
} from '@/types/adapters/playback';

import { previewPhone } from '../../frame/previewPhone';
import {
  createMemoryPlaybackAdapters,
  SYSTEM_BRIGHTNESS,
} from '../memory/playback';
import { createPreviewMediaPlayer } from './mediaPlayer';
import { createPreviewVideoSurface } from './videoSurface';

/** Applies the brightness and the volume to the video element, and the orientation to the frame. */
export function createPreviewPlaybackAdapters(
  device: DeviceAdapters,
): PlaybackAdapters & PlaybackViews {
  const adapters = createMemoryPlaybackAdapters(device);
  const video = document.createElement('video');

  video.volume = adapters.volumeControl.getState();
  adapters.volumeControl.subscribe(level => {
    video.volume = level;
  });
  adapters.brightnessControl.subscribe(level => {
    video.style.filter = `brightness(${1 + level - SYSTEM_BRIGHTNESS})`;
  });
  adapters.screenOrientation.subscribe(mode =>
    previewPhone.isLandscape.setState(mode === 'landscape'),
  );

  return {
    ...adapters,
    mediaPlayer: createPreviewMediaPlayer(video, device.appLifecycle),
    VideoSurface: createPreviewVideoSurface(video),
    isPictureInPictureSupported: () => document.pictureInPictureEnabled,
  };
}
