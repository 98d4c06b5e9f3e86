import type { AudioCodec, Rotation, VideoCodec } from 'mediabunny';

import type { MediaKind } from '@/types/library';

import type { SegmentFile } from './segments/segmentFile';

export const MEDIA_KINDS: MediaKind[] = ['video', 'audio'];

/** A batch ends after this much data, so that a segment of any size needs little memory. */
export const MAX_BATCH_BYTES = 2_000_000;

/** One encoded frame. Times are in seconds. */
export interface Packet {
  data: Uint8Array;
  isKey: boolean;
  /** The presentation time. */
  timestamp: number;
  duration: number;
}

/** mediabunny's demuxers always give a description as a Uint8Array. */
type WithDescription<Config> = Omit<Config, 'description'> & {
  description?: Uint8Array;
};

export interface VideoFormat {
  codec: VideoCodec;
  config: WithDescription<VideoDecoderConfig>;
  rotation: Rotation;
}

export interface AudioFormat {
  codec: AudioCodec;
  config: WithDescription<AudioDecoderConfig>;
}

export interface TrackFormats {
  video?: VideoFormat;
  audio?: AudioFormat;
}

/** Consecutive packets of one segment, in decode order. Every segment gives at least one batch. */
export interface PacketBatch extends Record<MediaKind, Packet[]> {
  /** The segment, followed by any that cannot be demuxed without it. */
  files: SegmentFile[];
  /** True when MPEG-TS continuity counters prove that nothing was lost before the segment. */
  followsIntactSegment: boolean;
  formats: TrackFormats;
}
