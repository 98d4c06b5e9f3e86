/** Plain text that shows from startMs, inclusive, to endMs, exclusive. */
export interface SubtitleCue {
  startMs: number;
  endMs: number;
  /** Lines are separated by "\n". */
  text: string;
}
