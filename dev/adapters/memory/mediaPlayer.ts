import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  MediaPlayer,
  PlayerEvent,
  PlayerSource,
} from '@/types/adapters/playback';
import { createEmitter } from '@/utils/createEmitter';

interface MemoryPlayerState {
  source?: PlayerSource;
  isPlaying: boolean;
  positionMs: number;
  speed: number;
  isBackgroundPlayEnabled: boolean;
}

export interface MemoryMediaPlayer extends MediaPlayer {
  getState(): MemoryPlayerState;
  /** Reports one playback tick, elapsedMs later. A paused player stays where it is. */
  advanceTime(elapsedMs: number): void;
  finishSource(): void;
  failSource(): void;
}

const RELEASED_STATE: MemoryPlayerState = {
  isPlaying: false,
  positionMs: 0,
  speed: 1,
  isBackgroundPlayEnabled: false,
};

/** Models expo-video, in which only a player with a view pauses itself in the background. */
export function createMemoryMediaPlayer({
  appLifecycle,
}: DeviceAdapters): MemoryMediaPlayer {
  const { emitEvent, subscribe } = createEmitter<PlayerEvent>();
  let state = RELEASED_STATE;

  function updateState(changes: Partial<MemoryPlayerState>): void {
    state = { ...state, ...changes };
  }

  function setPlaying(isPlaying: boolean): void {
    if (state.source && state.isPlaying !== isPlaying) {
      updateState({ isPlaying });
      emitEvent({ type: 'playingChanged', isPlaying });
    }
  }

  function stopSource(type: 'ended' | 'failed'): void {
    updateState({ isPlaying: false });
    emitEvent({ type });
  }

  appLifecycle.subscribe(lifecycleState => {
    const pausesItself =
      state.source?.kind === 'video' && !state.isBackgroundPlayEnabled;
    if (lifecycleState === 'background' && pausesItself) {
      setPlaying(false);
    }
  });

  return {
    playSource(source) {
      updateState({ source, positionMs: source.startPositionMs });
      setPlaying(true);
    },
    resumePlayback: () => setPlaying(true),
    pausePlayback: () => setPlaying(false),
    setPosition: positionMs => updateState({ positionMs }),
    setSpeed: speed => updateState({ speed }),
    setBackgroundPlay: isBackgroundPlayEnabled =>
      updateState({ isBackgroundPlayEnabled }),
    releasePlayer() {
      state = RELEASED_STATE;
    },
    subscribe,
    getState: () => state,
    advanceTime(elapsedMs) {
      if (state.isPlaying) {
        updateState({ positionMs: state.positionMs + elapsedMs * state.speed });
      }
      emitEvent({ type: 'positionChanged', positionMs: state.positionMs });
    },
    finishSource: () => stopSource('ended'),
    failSource: () => stopSource('failed'),
  };
}
