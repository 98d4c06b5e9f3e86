import type { VideoPlayer } from 'expo-video';

import type { PlayerEvent } from '@/types/adapters/playback';

export interface EventForwarder {
  /** Drops positions until the next source has loaded: they belong to the previous one. */
  expectSource(): void;
  stopForwarding(): void;
}

/** Translates the events of player into PlayerEvents. */
export function forwardPlayerEvents(
  player: VideoPlayer,
  emitEvent: (event: PlayerEvent) => void,
): EventForwarder {
  let isSourceLoaded = false;
  let isBuffering = false;

  const subscriptions = [
    player.addListener('sourceLoad', ({ duration }) => {
      isSourceLoaded = true;
      // An unknown duration is negative on Android and NaN on iOS.
      if (duration > 0) {
        const durationMs = Math.round(duration * 1000);
        emitEvent({ type: 'durationLoaded', durationMs });
      }
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (isSourceLoaded) {
        const positionMs = Math.round(currentTime * 1000);
        emitEvent({ type: 'positionChanged', positionMs });
      }
    }),
    player.addListener('statusChange', ({ status }) => {
      isBuffering = status === 'loading';
      if (status === 'error') {
        emitEvent({ type: 'failed' });
      }
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Android also reports "not playing" during every seek and between two sources.
      if (isPlaying || (isSourceLoaded && !isBuffering)) {
        emitEvent({ type: 'playingChanged', isPlaying });
      }
    }),
    player.addListener('playToEnd', () => {
      if (isSourceLoaded) {
        emitEvent({ type: 'ended' });
      }
    }),
  ];

  return {
    expectSource() {
      isSourceLoaded = false;
    },
    stopForwarding: () =>
      subscriptions.forEach(subscription => subscription.remove()),
  };
}
