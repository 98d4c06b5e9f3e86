import {
  type MediaResource,
  type Representation,
  type Resource,
  type SegmentAddressing,
  toPlaylists,
} from 'mpd-parser';

import type { StreamSegment } from '@/types/stream';

import { assertWithinLimit, MAX_TOTAL_URL_LENGTH } from '../limits';
import { createByteRange } from '../manifest/createByteRange';
import { resolveMemberUrl } from '../manifest/resolveMemberUrl';
import { runParser } from '../manifest/runParser';
import { buildTimeline, countSegments } from './buildTimeline';
import type { Period } from './listPeriods';

/** Packagers round a period's duration up to a whole second at most. */
const MAX_ROUNDING_MS = 1000;

function toSegment({ resolvedUri, byterange }: Resource): StreamSegment {
  return {
    url: resolveMemberUrl(resolvedUri),
    byteRange:
      byterange &&
      createByteRange(Number(byterange.offset), Number(byterange.length)),
  };
}

function expandResources(
  { attributes, segmentInfo }: Representation,
  addressing: SegmentAddressing,
  period: Period,
): MediaResource[] {
  const segmentTimeline = buildTimeline(
    addressing,
    period.durationSeconds,
    segmentInfo.segmentTimeline,
  );
  const template = addressing.media ?? '';
  const idCount = template.split('$RepresentationID').length - 1;
  const urlLength =
    attributes.baseUrl.length +
    template.length +
    idCount * (attributes.id?.length ?? 0);
  assertWithinLimit(
    countSegments(segmentTimeline) * urlLength,
    MAX_TOTAL_URL_LENGTH,
    'URL characters',
  );

  const explicitInfo = {
    // mpd-parser ignores or rejects a timeline beside a duration.
    [segmentInfo.template ? 'template' : 'list']: {
      ...addressing,
      duration: undefined,
    },
    segmentTimeline,
  };
  return runParser(
    () => toPlaylists([{ attributes, segmentInfo: explicitInfo }])[0].segments,
  );
}

/** Returns whether the last of resources may exist only because the period's duration was rounded up. */
function isLastFromRounding(
  resources: MediaResource[],
  period: Period,
): boolean {
  const segmentMs = resources[0].duration * 1000;
  const precedingMs = (resources.length - 1) * segmentMs;
  const remainderMs = Math.round(period.durationSeconds * 1000 - precedingMs);
  return (
    precedingMs > 0 &&
    remainderMs <= MAX_ROUNDING_MS &&
    remainderMs < Math.round(segmentMs)
  );
}

function listAddressedSegments(
  representation: Representation,
  addressing: SegmentAddressing,
  period: Period,
): StreamSegment[] {
  const { template, segmentTimeline } = representation.segmentInfo;
  const resources = expandResources(representation, addressing, period);
  const segments = resources.map<StreamSegment>(resource => ({
    ...toSegment(resource),
    durationSeconds: segmentTimeline && resource.duration,
  }));
  segments[0].isDiscontinuity = true;

  const isCountComputed = template && !segmentTimeline && !template.endNumber;
  if (isCountComputed && isLastFromRounding(resources, period)) {
    segments[segments.length - 1].isOptional = true;
  }

  const { map } = resources[0];
  return map.uri || map.byterange
    ? [{ ...toSegment(map), isInitialization: true }, ...segments]
    : segments;
}

/** Lists the segments of representation in period. A SegmentBase or a bare BaseURL is one segment. */
export function listDashSegments(
  representation: Representation,
  period: Period,
): StreamSegment[] {
  const { attributes, segmentInfo } = representation;
  const addressing = segmentInfo.template ?? segmentInfo.list;
  const segments = addressing
    ? listAddressedSegments(representation, addressing, period)
    : [{ url: resolveMemberUrl(attributes.baseUrl), isDiscontinuity: true }];

  const { presentationTimeOffset = 0, timescale = 1 } =
    addressing ?? segmentInfo.base ?? {};
  const timestampOffsetSeconds =
    period.startSeconds - presentationTimeOffset / timescale;
  return timestampOffsetSeconds
    ? segments.map(segment => ({ ...segment, timestampOffsetSeconds }))
    : segments;
}
