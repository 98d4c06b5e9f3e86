import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';

import type { AppLifecycle } from '@/types/adapters/device';

const MAX_EXPAND_DURATION_MS = 1500;

/**
 * Returns the handler for the end of picture-in-picture. On Android the audio continues after the
 * window is closed, and closing differs from expanding only in that the app does not become active.
 */
export function usePictureInPictureExit(
  player: VideoPlayer | undefined,
  appLifecycle: AppLifecycle,
): () => void {
  const resumeDeadlineMs = useRef(0);

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'active' && Date.now() < resumeDeadlineMs.current) {
          player?.play();
        }
      }),
    [appLifecycle, player],
  );

  return () => {
    const isInBackground = appLifecycle.getState() === 'background';
    if (isInBackground && player?.playing && !player.staysActiveInBackground) {
      player.pause();
      resumeDeadlineMs.current = Date.now() + MAX_EXPAND_DURATION_MS;
    }
  };
}
