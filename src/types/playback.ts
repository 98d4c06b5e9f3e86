export type RepeatMode = 'off' | 'all' | 'one';

/** Why the current file does not play. */
export type PlaybackFailure = 'missing' | 'unplayable';
