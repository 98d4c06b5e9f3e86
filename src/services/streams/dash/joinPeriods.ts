import type { Representation, RepresentationAttributes } from 'mpd-parser';

import { sumBy } from '@/utils/sumBy';

import {
  assertWithinLimit,
  MAX_RENDITION_COUNT,
  MAX_SEGMENT_COUNT,
} from '../limits';
import type { Rendition, SegmentList } from '../manifest/types';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { listDashSegments } from './listDashSegments';
import type { Period } from './listPeriods';

type ContentKind = 'video' | 'audio' | 'webvtt';

export interface DashRendition extends Rendition {
  /** As in the first period. */
  attributes: RepresentationAttributes;
}

function isOfKind({ attributes }: Representation, kind: ContentKind): boolean {
  const { contentType, mimeType = '', maxPlayoutRate } = attributes;
  if (kind === 'webvtt') {
    return mimeType === 'text/vtt';
  }
  const isTrickMode = Number(maxPlayoutRate) > 1;
  return (contentType ?? mimeType).startsWith(kind) && !isTrickMode;
}

function getRenditionId({ attributes }: Representation): string {
  const { id, bandwidth, lang } = attributes;
  return [id ?? bandwidth, lang].join('/');
}

/** representations holds one entry for each of periods. */
function listJoinedSegments(
  representations: Representation[],
  periods: Period[],
): SegmentList {
  let segmentCount = 0;
  const segments = periods.flatMap((period, index) => {
    const listed = listDashSegments(representations[index], period);
    segmentCount += listed.filter(segment => !segment.isInitialization).length;
    assertWithinLimit(segmentCount, MAX_SEGMENT_COUNT, 'segments');
    return listed;
  });
  return {
    segments,
    durationSeconds: sumBy(periods, period => period.durationSeconds),
  };
}

/** Returns the renditions of kind that have the same id and language in every period. */
export function joinPeriods(
  periods: Period[],
  kind: ContentKind,
): DashRendition[] {
  const membersByPeriod = periods.map(({ representations }) =>
    representations.filter(member => isOfKind(member, kind)),
  );
  const [firstMembers = [], ...laterPeriods] = membersByPeriod;
  assertWithinLimit(firstMembers.length, MAX_RENDITION_COUNT, 'renditions');
  const laterIndexes = laterPeriods.map(
    members => new Map(members.map(member => [getRenditionId(member), member])),
  );

  const renditions = firstMembers.flatMap<DashRendition>(first => {
    const id = getRenditionId(first);
    const joined = [first, ...laterIndexes.flatMap(byId => byId.get(id) ?? [])];
    if (joined.length < periods.length) {
      return [];
    }
    return {
      id,
      attributes: first.attributes,
      loadSegments: async () => listJoinedSegments(joined, periods),
    };
  });

  const isRequired = kind !== 'webvtt' && membersByPeriod.flat().length > 0;
  if (isRequired && renditions.length === 0) {
    throw new UnsupportedStreamError(
      'multiple_periods',
      `no ${kind} representation is in all ${periods.length} periods`,
    );
  }
  return renditions;
}
