import type { DecoderList } from './adapters/device';
import type { DownloadPlan, DownloadTrack, Segment } from './downloadPlan';
import type { TextResponse } from './http';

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
  | 'damaged_segment'
  | 'gap'
  | 'no_audio';

/** What reading a manifest needs from the phone. */
export interface StreamContext {
  decoderList: DecoderList;
  fetchText(url: string): Promise<TextResponse>;
}

export interface StreamSegment extends Segment {
  /** True for the header that the following media segments depend on. */
  isInitialization?: boolean;
  /** Absent when the manifest states only a nominal duration. */
  durationSeconds?: number;
  /** Added to the segment's timestamps to give the time in the presentation. */
  timestampOffsetSeconds?: number;
  /** True when the timestamps need not continue those of the previous media segment. */
  isDiscontinuity?: boolean;
}

export interface StreamTrack extends DownloadTrack {
  /** A "video" track also supplies the sound when the plan has no "audio" track. */
  role: 'video' | 'audio' | 'subtitles';
  segments: StreamSegment[];
  /** The name of a "subtitles" track. */
  label?: string;
}

export interface StreamPlan extends DownloadPlan {
  tracks: StreamTrack[];
  estimatedSizeBytes?: number;
}
