import type { ByteRange } from './http';

/** One request whose body is stored as one temporary file. */
export interface Segment {
  url: string;
  byteRange?: ByteRange;
  /** True when the download is complete even if the server lacks this segment. */
  isOptional?: boolean;
}

export interface DownloadTrack {
  segments: Segment[];
}

/** Everything to request for one task. JSON-serialisable. */
export interface DownloadPlan {
  tracks: DownloadTrack[];
}
