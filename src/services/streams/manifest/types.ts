import type { StreamSegment } from '@/types/stream';

export interface SegmentList {
  segments: StreamSegment[];
  /** 0 when the manifest states none. */
  durationSeconds: number;
}

/** An HLS media playlist, or a DASH representation across all periods. */
export interface Rendition {
  /** Stays the same when the manifest is requested again with new URLs. */
  id: string;
  loadSegments(): Promise<SegmentList>;
}

export interface SubtitleRendition extends Rendition {
  label: string;
}

/** The renditions that make one saved file. At least one of video and audio is present. */
export interface Presentation {
  /** Also supplies the sound when audio is absent. */
  video?: Rendition;
  audio?: Rendition;
  subtitles: SubtitleRendition[];
  /** RFC 6381 codec strings in lower case; empty when the manifest states none. */
  codecs: string[];
  width?: number;
  height?: number;
  /** Bits per second to download. */
  bitrate?: number;
  /** True when audio also carries video, which is downloaded and discarded. */
  isAudioExtracted?: boolean;
}

export interface Manifest {
  format: 'hls' | 'dash';
  /** The playlists and track files that the manifest refers to. */
  memberUrls: string[];
  /** Throws UnsupportedStreamError when the manifest is refused as a whole. */
  listPresentations(): Presentation[];
}

export interface ManifestSource {
  /** With manifestText, only the base for relative URLs. */
  url: string;
  manifestText?: string;
}
