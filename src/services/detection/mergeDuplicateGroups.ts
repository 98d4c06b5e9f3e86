import type { MediaGroup } from '@/types/detection';

import { getGroupField, hasOnlyOrigin, hasOrigin } from './groupFields';
import { areDurationsEqual } from './probeResults';

function haveCommonOrigin(first: MediaGroup, second: MediaGroup): boolean {
  return first.reports.some(({ origin }) => hasOrigin(second, origin));
}

function areTitlesCompatible(first: MediaGroup, second: MediaGroup): boolean {
  const firstTitle = getGroupField(first, 'title') ?? '';
  const secondTitle = getGroupField(second, 'title') ?? '';
  return firstTitle.includes(secondTitle) || secondTitle.includes(firstTitle);
}

/** True for the one video that the page's metadata declares as its subject. */
function isPageSubject(group: MediaGroup, otherGroups: MediaGroup[]): boolean {
  return (
    hasOnlyOrigin(group, 'json_ld', 'open_graph') &&
    !otherGroups.some(other => haveCommonOrigin(group, other))
  );
}

function findOriginal(
  group: MediaGroup,
  otherGroups: MediaGroup[],
): MediaGroup | undefined {
  const thumbnailUrl = getGroupField(group, 'thumbnailUrl');
  const isSubject = isPageSubject(group, otherGroups);
  const matches = otherGroups.filter(
    other =>
      areDurationsEqual(group.durationMs, other.durationMs) &&
      !haveCommonOrigin(group, other) &&
      areTitlesCompatible(group, other) &&
      (isSubject ||
        (thumbnailUrl &&
          thumbnailUrl === getGroupField(other, 'thumbnailUrl'))),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Joins groups that describe one video through different files, such as og:video and the player's stream. */
export function mergeDuplicateGroups(groups: MediaGroup[]): MediaGroup[] {
  let remainingGroups = groups.map(group => ({ ...group }));
  for (const group of remainingGroups.filter(({ durationMs }) => durationMs)) {
    const otherGroups = remainingGroups.filter(other => other !== group);
    const original = findOriginal(group, otherGroups);
    if (original) {
      original.reports = [...original.reports, ...group.reports];
      original.sources = [...original.sources, ...group.sources];
      remainingGroups = otherGroups;
    }
  }
  return remainingGroups;
}
