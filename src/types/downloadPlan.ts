import type { ByteRange } from './http';

/** One request whose body is stored as one temporary file. */
export interface Segment {
  url: string;
  byteRange?: ByteRange;
  /** True when HTTP 404 for this segment does not fail the download. */
  isOptional?: boolean;
}

export interface DownloadTrack {
  segments: Segment[];
}

/** Everything to request for one task. JSON-serialisable. */
export interface DownloadPlan {
  tracks: DownloadTrack[];
}
