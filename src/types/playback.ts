import type { MediaKind } from './library';

export type RepeatMode = 'off' | 'all' | 'one';

/** Why the current file does not play. */
export type PlaybackFailure = 'missing' | 'unplayable';

export type PlaybackStatus = 'playing' | 'paused' | 'ended' | PlaybackFailure;

/** One video, or one audio queue. At most one session exists, so only one file is audible. */
export interface PlaybackSession {
  kind: MediaKind;
  mediaFileId: string;
  /** Includes mediaFileId. */
  queueIds: string[];
  /** Whether the session's files are in the Locker. A queue never mixes both kinds. */
  locked: boolean;
}

export interface PlaybackPosition {
  mediaFileId: string;
  positionMs: number;
}
