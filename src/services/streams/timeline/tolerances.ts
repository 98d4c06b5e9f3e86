/** A smaller gap or overlap between segments is kept as it is; a larger one is a timestamp jump. */
export const JUMP_THRESHOLD_SECONDS = 0.25;

/** How far apart separate video and audio tracks may start or reach the same discontinuity. */
export const MAX_TRACK_SKEW_SECONDS = 10;
