import type { MediaKind } from '@/types/library';

import type { Packet } from '../packets';

/** The time that some packets of one kind cover, in seconds. */
export interface Span {
  start: number;
  end: number;
  /** The sum of the durations; less than end - start when frames are missing. */
  contentDuration: number;
  maxPacketDuration: number;
  packetCount: number;
}

export type Spans = Partial<Record<MediaKind, Span>>;

function measureSpan(packets: Packet[]): Span | undefined {
  if (packets.length === 0) {
    return undefined;
  }
  let start = Infinity;
  let end = -Infinity;
  let contentDuration = 0;
  let maxPacketDuration = 0;
  for (const { timestamp, duration } of packets) {
    start = Math.min(start, timestamp);
    end = Math.max(end, timestamp + duration);
    contentDuration += duration;
    maxPacketDuration = Math.max(maxPacketDuration, duration);
  }
  const packetCount = packets.length;
  return { start, end, contentDuration, maxPacketDuration, packetCount };
}

function joinSpan(first?: Span, second?: Span): Span | undefined {
  if (!first || !second) {
    return first ?? second;
  }
  return {
    start: Math.min(first.start, second.start),
    end: Math.max(first.end, second.end),
    contentDuration: first.contentDuration + second.contentDuration,
    maxPacketDuration: Math.max(
      first.maxPacketDuration,
      second.maxPacketDuration,
    ),
    packetCount: first.packetCount + second.packetCount,
  };
}

export function measureSpans(packets: Record<MediaKind, Packet[]>): Spans {
  return {
    video: measureSpan(packets.video),
    audio: measureSpan(packets.audio),
  };
}

/** Returns the spans that cover the packets of both first and second. */
export function joinSpans(first: Spans, second: Spans): Spans {
  return {
    video: joinSpan(first.video, second.video),
    audio: joinSpan(first.audio, second.audio),
  };
}

/** Returns Infinity when there are no packets. */
export function getEarliestStart({ video, audio }: Spans): number {
  return Math.min(video?.start ?? Infinity, audio?.start ?? Infinity);
}
