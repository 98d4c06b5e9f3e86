import type { SegmentAddressing, TimelineEntry } from 'mpd-parser';

import { sumBy } from '@/utils/sumBy';

import { assertWithinLimit, MAX_SEGMENT_COUNT } from '../limits';
import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Keeps floating-point error from adding a segment. */
const COUNT_EPSILON = 1e-6;
const MAX_TIMELINE_GAP_SECONDS = 0.5;

/** A SegmentTimeline whose entries all state t (start time), d (segment duration) and r (repeat count). */
type Timeline = Required<TimelineEntry>[];

export function countSegments(timeline: Timeline): number {
  return sumBy(timeline, ({ r }) => r + 1);
}

/** Describes segments of one nominal duration as a timeline entry. */
function toNominalEntry({
  duration,
  presentationTimeOffset,
  segmentUrls,
  startNumber = 1,
  endNumber,
}: SegmentAddressing): TimelineEntry {
  const entry = { t: presentationTimeOffset, d: duration ?? 1 };
  if (segmentUrls) {
    return { ...entry, r: segmentUrls.length - 1 };
  }
  if (endNumber) {
    return { ...entry, r: Number(endNumber) - startNumber };
  }
  return { ...entry, r: duration === undefined ? 0 : -1 };
}

function assertTimelineUsable(timeline: Timeline, timescale: number): void {
  if (timeline.length === 0 || !timeline.every(({ d, r }) => d > 0 && r >= 0)) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      'expected a positive segment duration and segment count',
    );
  }
  assertWithinLimit(countSegments(timeline), MAX_SEGMENT_COUNT, 'segments');

  timeline.slice(1).forEach((entry, previousIndex) => {
    const { t, d, r } = timeline[previousIndex];
    const gapSeconds = (entry.t - t - d * (r + 1)) / timescale;
    if (gapSeconds > MAX_TIMELINE_GAP_SECONDS) {
      throw new UnsupportedStreamError(
        'gap',
        `SegmentTimeline omits ${gapSeconds} s before t=${entry.t}`,
      );
    }
  });
}

/**
 * Returns the timeline of a SegmentTemplate or SegmentList (ISO/IEC 23009-1, 5.3.9.6), so that
 * its segments can be counted before they are expanded.
 */
export function buildTimeline(
  addressing: SegmentAddressing,
  periodSeconds: number,
  entries: TimelineEntry[] = [toNominalEntry(addressing)],
): Timeline {
  const { timescale = 1, presentationTimeOffset = 0 } = addressing;
  const periodEndTime = presentationTimeOffset + periodSeconds * timescale;

  let nextTime = 0;
  const timeline = entries.map(({ t = nextTime, d, r = 0 }, index) => {
    // A negative r repeats until the next entry or the end of the period.
    const endTime = entries[index + 1]?.t ?? periodEndTime;
    const count = r < 0 ? Math.ceil((endTime - t) / d - COUNT_EPSILON) : r + 1;
    nextTime = t + d * count;
    return { t, d, r: count - 1 };
  });
  assertTimelineUsable(timeline, timescale);
  return timeline;
}
