/** Identifies renditions within one HLS or DASH manifest. */
export interface StreamSelection {
  videoId?: string;
  audioId?: string;
}

/** Why a stream cannot be saved. Each reason has its own sentence for the user. */
export type UnsupportedStreamReason =
  | 'encrypted'
  | 'live'
  | 'multiple_periods'
  | 'codec_change'
  | 'unsupported_codec'
  | 'manifest_too_large'
  | 'invalid_manifest'
  | 'damaged_segment';
