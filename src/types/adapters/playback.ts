import type { ComponentType, Ref } from 'react';

import type { MediaKind } from '../library';
import type { Unsubscribe } from './device';

export interface PlayerSource {
  uri: string;
  kind: MediaKind;
  startPositionMs: number;
  /** What the lock screen shows; artwork is a URI. */
  metadata?: { title: string; artist?: string; artwork?: string };
}

export type PlayerEvent =
  | { type: 'durationLoaded'; durationMs: number }
  | { type: 'positionChanged'; positionMs: number }
  /** Also reports the lock screen's controls and interruptions such as a call. */
  | { type: 'playingChanged'; isPlaying: boolean }
  | { type: 'ended' }
  | { type: 'failed' };

export interface MediaPlayer {
  /** Replaces the current source and plays, keeping the speed and the background mode. */
  playSource(source: PlayerSource): void;
  resumePlayback(): void;
  pausePlayback(): void;
  setPosition(positionMs: number): void;
  setSpeed(speed: number): void;
  /** Enables lock-screen controls. Without it, a video pauses itself in the background. */
  setBackgroundPlay(isEnabled: boolean): void;
  /** Stops playback, and resets the speed and the background mode. */
  releasePlayer(): void;
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
}

/** The brightness or the volume, from 0 to 1. */
export interface LevelControl {
  getLevel(): Promise<number>;
  setLevel(level: number): void;
  /** Returns control to the system: its own brightness, or its own volume indicator. */
  releaseControl(): void;
}

/** "automatic" follows the phone's rotation. */
export type OrientationMode = 'portrait' | 'landscape' | 'automatic';

export interface PlaybackAdapters {
  mediaPlayer: MediaPlayer;
  brightnessControl: LevelControl;
  volumeControl: LevelControl;
  screenOrientation: { setMode(mode: OrientationMode): void };
  screenReader: { isEnabled(): Promise<boolean> };
}

export interface VideoSurfaceHandle {
  startPictureInPicture(): Promise<void>;
}

export interface VideoSurfaceProps {
  ref?: Ref<VideoSurfaceHandle>;
  contentFit: 'contain' | 'cover';
  allowsPictureInPicture: boolean;
}

export interface PlaybackViews {
  /** Fills its parent with the video output of mediaPlayer. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
  isPictureInPictureSupported(): boolean;
}
