import type { MediaGroup, PageFindings } from '@/types/detection';
import { sortByScores } from '@/utils/sortByScores';

import { hasOnlyOrigin, hasOrigin } from './groupFields';

/** Returns the values to compare, the most significant first. */
function getRelevanceScores(
  group: MediaGroup,
  { pageUrl, openedSourceId, probeResults }: PageFindings,
  pageUrlParts: Set<string>,
): (number | boolean)[] {
  const { reports, players } = group;
  const activePlayers = players.filter(player => player.isPlaying);
  return [
    group.sources.some(source => source.id === openedSourceId),
    activePlayers.length > 0,
    activePlayers.some(player => player.isAudible),
    Math.max(0, ...activePlayers.map(player => player.visibleArea)),
    reports.some(({ itemIds }) => itemIds?.some(id => pageUrlParts.has(id))),
    players.some(player => player.hasPlayed && player.visibleArea > 0),
    reports.some(report => report.pageUrl === pageUrl),
    group.sources.some(
      ({ id, isFallback }) =>
        !isFallback && probeResults[id]?.status !== 'failed',
    ),
    hasOrigin(group, 'json_ld', 'open_graph'),
    Math.max(0, ...players.map(player => player.visibleArea)),
    hasOrigin(group, 'element', 'network'),
    !hasOnlyOrigin(group, 'link'),
  ];
}

/** Sorts groups for the sheet. Groups of equal relevance stay in the page's order. */
export function rankGroups(
  groups: MediaGroup[],
  findings: PageFindings,
): MediaGroup[] {
  const pageUrlParts = new Set(findings.pageUrl.split(/[/?&=#]/));
  return sortByScores(groups, group =>
    getRelevanceScores(group, findings, pageUrlParts),
  );
}
