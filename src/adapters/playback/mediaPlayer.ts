import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoSource,
} from 'expo-video';

import type { PhonePlatform, Unsubscribe } from '@/types/adapters/device';
import type {
  MediaPlayer,
  PlayerEvent,
  PlayerSource,
} from '@/types/adapters/playback';
import type { MediaKind } from '@/types/library';
import { createEmitter } from '@/utils/createEmitter';

import {
  type EventForwarder,
  forwardPlayerEvents,
} from './forwardPlayerEvents';

/** Subtitles need the shorter interval. */
const TIME_UPDATE_SECONDS = { video: 0.1, audio: 0.5 };

/** Android publishes a media session for every player, and fills absent fields from the file's tags. */
const BLANK_METADATA = { title: '', artist: '' };

export interface NativeMediaPlayer extends MediaPlayer {
  getVideoPlayer(): VideoPlayer | undefined;
  subscribeToVideoPlayer(listener: () => void): Unsubscribe;
}

/**
 * Uses one VideoPlayer from playSource to releasePlayer. Android drops a player from its playback
 * service when its view unmounts, and cannot start that service for a new one in the background.
 */
export function createNativeMediaPlayer(
  platform: PhonePlatform,
): NativeMediaPlayer {
  const playerEvents = createEmitter<PlayerEvent>();
  const playerChanges = createEmitter();
  let player: VideoPlayer | undefined;
  let forwarder: EventForwarder | undefined;
  let currentSource: PlayerSource | undefined;
  let isPlayRequested = false;
  let isBackgroundPlayEnabled = false;

  function setBackgroundPlay(isEnabled: boolean): void {
    isBackgroundPlayEnabled = isEnabled;
    if (player) {
      player.staysActiveInBackground = isEnabled;
      player.showNowPlayingNotification = isEnabled;
    }
  }

  function openPlayer(videoSource: VideoSource, kind: MediaKind): void {
    // On iOS, a player created without a source clears itself later, which can cancel a replace.
    player = createVideoPlayer(videoSource);
    player.preservesPitch = true;
    player.audioMixingMode = 'doNotMix';
    player.keepScreenOnWhilePlaying = kind === 'video';
    player.timeUpdateEventInterval = TIME_UPDATE_SECONDS[kind];
    forwarder = forwardPlayerEvents(player, playerEvents.emitEvent);
    setBackgroundPlay(isBackgroundPlayEnabled);
    playerChanges.emitEvent();
  }

  async function loadSource(source: PlayerSource): Promise<void> {
    const { uri, kind, metadata = BLANK_METADATA, startPositionMs } = source;
    if (player) {
      forwarder?.expectSource();
      await player.replaceAsync({ uri, metadata });
    } else {
      openPlayer({ uri, metadata }, kind);
    }
    if (player && source === currentSource) {
      player.currentTime = startPositionMs / 1000;
      if (isPlayRequested) {
        player.play();
      }
    }
  }

  return {
    playSource(source) {
      currentSource = source;
      isPlayRequested = true;
      loadSource(source).catch(() => {
        if (source === currentSource) {
          playerEvents.emitEvent({ type: 'failed' });
        }
      });
    },
    resumePlayback() {
      isPlayRequested = true;
      player?.play();
    },
    pausePlayback() {
      isPlayRequested = false;
      player?.pause();
    },
    setPosition(positionMs) {
      if (player) {
        player.currentTime = positionMs / 1000;
      }
    },
    setSpeed(speed) {
      if (player) {
        // Setting AVPlayer's rate also starts it.
        const needsPause = platform === 'ios' && !player.playing;
        player.playbackRate = speed;
        if (needsPause) {
          player.pause();
        }
      }
    },
    setBackgroundPlay,
    releasePlayer() {
      forwarder?.stopForwarding();
      player?.pause();
      player?.release();
      player = forwarder = currentSource = undefined;
      isBackgroundPlayEnabled = false;
      playerChanges.emitEvent();
    },
    subscribe: playerEvents.subscribe,
    getVideoPlayer: () => player,
    subscribeToVideoPlayer: playerChanges.subscribe,
  };
}
