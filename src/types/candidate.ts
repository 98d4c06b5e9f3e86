import type { RequestContext } from './http';
import type { MediaKind } from './library';
import type { StreamSelection } from './stream';

export type VariantFormat = 'mp4' | 'webm' | 'm4a' | 'mp3' | 'hls' | 'dash';

/** One downloadable quality of a candidate. */
export interface Variant {
  /** The file or manifest URL; with manifestText, the base for its relative URLs. */
  url: string;
  format: VariantFormat;
  /** The probed container, such as "wav", for which format is only the nearest value. */
  extension?: string;
  width?: number;
  height?: number;
  /** Bits per second. */
  bitrate?: number;
  sizeBytes?: number;
  /** True when sizeBytes was computed from the bitrate. */
  isSizeEstimated?: boolean;
  isAudioOnly?: boolean;
  /** A manifest that the page embedded, which cannot be requested from url. */
  manifestText?: string;
  /** The renditions to download from the manifest; absent means the highest. */
  streamSelection?: StreamSelection;
}

/** A subtitle file that a page offers beside its video. */
export interface SubtitleSource {
  url: string;
  label: string;
}

/** A video or audio item detected on the open page. Never persisted. */
export interface MediaCandidate {
  id: string;
  pageUrl: string;
  title: string;
  thumbnailUrl?: string;
  durationMs?: number;
  kind: MediaKind;
  /** Highest quality first; audio-only variants last. */
  variants: Variant[];
  subtitles: SubtitleSource[];
  requestContext: RequestContext;
}
