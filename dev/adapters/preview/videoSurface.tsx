import React, { useImperativeHandle } from 'react';

import type { VideoSurfaceProps } from '@/types/adapters/playback';

/** Returns a component that shows video while it is mounted. */
export function createPreviewVideoSurface(
  video: HTMLVideoElement,
): React.FC<VideoSurfaceProps> {
  video.playsInline = true;
  video.style.cssText =
    'display: block; width: 100%; height: 100%; object-fit: inherit';

  const attachVideo = (container: HTMLElement | null): void =>
    container?.append(video);

  const VideoSurface: React.FC<VideoSurfaceProps> = ({ ref, contentFit }) => {
    useImperativeHandle(ref, () => ({
      async startPictureInPicture() {
        await video.requestPictureInPicture();
      },
    }));
    return (
      <div
        ref={attachVideo}
        style={{ position: 'absolute', inset: 0, objectFit: contentFit }}
      />
    );
  };
  return VideoSurface;
}
