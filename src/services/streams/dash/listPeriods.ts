import type { Representation } from 'mpd-parser';

import { UnsupportedStreamError } from '../UnsupportedStreamError';
import type { Mpd } from './parseMpd';

export interface Period {
  startSeconds: number;
  /** 0 when the manifest states none. */
  durationSeconds: number;
  representations: Representation[];
}

function groupByPeriod(representations: Representation[]): Period[] {
  const byStart = new Map<number, Representation[]>();
  for (const representation of representations) {
    const startSeconds = representation.attributes.periodStart ?? 0;
    const members = byStart.get(startSeconds) ?? [];
    members.push(representation);
    byStart.set(startSeconds, members);
  }
  const startTimes = [...byStart.keys()];
  return [...byStart].map(([startSeconds, members], index) => {
    const { periodDuration, sourceDuration } = members[0].attributes;
    const endSeconds = startTimes[index + 1] ?? sourceDuration;
    return {
      startSeconds,
      durationSeconds: periodDuration ?? Math.max(0, endSeconds - startSeconds),
      representations: members,
    };
  });
}

/** Returns the periods of a static, unprotected MPD, and refuses any other. */
export function listPeriods(mpd: Mpd): Period[] {
  if (mpd.isProtected) {
    throw new UnsupportedStreamError('encrypted', 'MPD has ContentProtection');
  }
  if (mpd.isDynamic) {
    throw new UnsupportedStreamError('live', 'MPD has type "dynamic"');
  }
  const periods = groupByPeriod(mpd.representations);
  if (mpd.periodCount > 1 && periods.length !== mpd.periodCount) {
    throw new UnsupportedStreamError(
      'multiple_periods',
      `${periods.length} of ${mpd.periodCount} periods have content and a start time`,
    );
  }
  return periods;
}
