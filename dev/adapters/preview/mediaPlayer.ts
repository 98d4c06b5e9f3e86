import type { AppLifecycle } from '@/types/adapters/device';
import type { MediaPlayer, PlayerEvent } from '@/types/adapters/playback';
import { createEmitter } from '@/utils/createEmitter';

/** Plays through one element. expo-video's web player is silent without a view, so it cannot play audio. */
export function createPreviewMediaPlayer(
  video: HTMLVideoElement,
  appLifecycle: AppLifecycle,
): MediaPlayer {
  const { emitEvent, subscribe } = createEmitter<PlayerEvent>();
  let isBackgroundPlayEnabled = false;

  video.onloadedmetadata = () => {
    if (Number.isFinite(video.duration)) {
      emitEvent({ type: 'durationLoaded', durationMs: video.duration * 1000 });
    }
  };
  video.ontimeupdate = () => {
    if (video.readyState !== video.HAVE_NOTHING) {
      const positionMs = video.currentTime * 1000;
      emitEvent({ type: 'positionChanged', positionMs });
    }
  };
  video.onplay = video.onpause = () =>
    emitEvent({ type: 'playingChanged', isPlaying: !video.paused });
  video.onended = () => emitEvent({ type: 'ended' });
  video.onerror = () => emitEvent({ type: 'failed' });

  appLifecycle.subscribe(state => {
    if (state === 'background' && !isBackgroundPlayEnabled) {
      video.pause();
    }
  });

  function resumePlayback(): void {
    // A pause or a new source rejects the request; the error event reports a real failure.
    video.play().catch(() => {});
  }

  function setSpeed(speed: number): void {
    video.playbackRate = video.defaultPlaybackRate = speed;
  }

  return {
    playSource({ uri, startPositionMs }) {
      video.src = uri;
      video.currentTime = startPositionMs / 1000;
      resumePlayback();
    },
    resumePlayback,
    pausePlayback: () => video.pause(),
    setPosition(positionMs) {
      video.currentTime = positionMs / 1000;
    },
    setSpeed,
    setBackgroundPlay(isEnabled) {
      isBackgroundPlayEnabled = isEnabled;
    },
    releasePlayer() {
      video.removeAttribute('src');
      video.load();
      setSpeed(1);
      isBackgroundPlayEnabled = false;
    },
    subscribe,
  };
}
