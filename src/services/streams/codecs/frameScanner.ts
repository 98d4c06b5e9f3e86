export interface ScannedFrame {
  /** Where the frame starts in the scanned bytes. */
  offset: number;
  data: Uint8Array;
  isKey: boolean;
  /** In seconds, when the frame's header states it. */
  duration?: number;
}

export interface ScanResult {
  frames: ScannedFrame[];
  /** The bytes after this length belong to a frame that is not complete yet. */
  consumedLength: number;
}

/** Finds the complete frames in part of an elementary stream; isEnd is true when no bytes follow. */
export type FrameScanner = (bytes: Uint8Array, isEnd: boolean) => ScanResult;
