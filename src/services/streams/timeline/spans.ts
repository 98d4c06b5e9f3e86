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

const EMPTY_SPAN: Span = {
  start: Infinity,
  end: -Infinity,
  contentDuration: 0,
  maxPacketDuration: 0,
  packetCount: 0,
};

function extendSpan(
  span: Span | undefined,
  packets: Packet[],
): Span | undefined {
  if (packets.length === 0) {
    return span;
  }
  let { start, end, contentDuration, maxPacketDuration } = span ?? EMPTY_SPAN;
  for (const { timestamp, duration } of packets) {
    start = Math.min(start, timestamp);
    end = Math.max(end, timestamp + duration);
    contentDuration += duration;
    maxPacketDuration = Math.max(maxPacketDuration, duration);
  }
  const packetCount = (span?.packetCount ?? 0) + packets.length;
  return { start, end, contentDuration, maxPacketDuration, packetCount };
}

/** Returns the spans of packets, joined with the spans of the packets before them. */
export function measureSpans(
  packets: Record<MediaKind, Packet[]>,
  earlier: Spans = {},
): Spans {
  return {
    video: extendSpan(earlier.video, packets.video),
    audio: extendSpan(earlier.audio, packets.audio),
  };
}

/** Returns Infinity when there are no packets. */
export function getEarliestStart({ video, audio }: Spans): number {
  return Math.min(video?.start ?? Infinity, audio?.start ?? Infinity);
}
