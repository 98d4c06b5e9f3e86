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
  const scores = {
    isOpenedLink: group.sources.some(source => source.id === openedSourceId),
    isPlaying: activePlayers.length > 0,
    isAudible: activePlayers.some(player => player.isAudible),
    playingArea: Math.max(
      0,
      ...activePlayers.map(player => player.visibleArea),
    ),
    hasIdInPageUrl: reports.some(({ itemIds }) =>
      itemIds?.some(id => pageUrlParts.has(id)),
    ),
    hasPlayedInView: players.some(
      player => player.hasPlayed && player.visibleArea > 0,
    ),
    isFromCurrentUrl: reports.some(report => report.pageUrl === pageUrl),
    hasReachableOriginal: group.sources.some(
      ({ id, isFallback }) =>
        !isFallback && probeResults[id]?.status !== 'failed',
    ),
    isInPageMetadata: hasOrigin(group, 'json_ld', 'open_graph'),
    visibleArea: Math.max(0, ...players.map(player => player.visibleArea)),
    isLoadedByPage: hasOrigin(group, 'element', 'network'),
    isEmbedded: !hasOnlyOrigin(group, 'link'),
  };
  return Object.values(scores);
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
