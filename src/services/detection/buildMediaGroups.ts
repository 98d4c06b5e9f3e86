import type { MediaGroup, PageFindings } from '@/types/detection';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { clusterReports } from './clusterReports';
import { createPlayerMatcher } from './createPlayerMatcher';
import { createSourceFilter } from './createSourceFilter';
import { mergeDuplicateGroups } from './mergeDuplicateGroups';
import { rankGroups } from './rankGroups';
import { splitByDuration } from './splitByDuration';

function groupSources(findings: PageFindings): MediaGroup[] {
  const isSourceUsable = createSourceFilter(findings);
  return clusterReports(findings).flatMap(reports => {
    const usableSources = [...reports]
      .reverse()
      .flatMap(report =>
        report.sources.filter(source => isSourceUsable(source, report)),
      );
    return splitByDuration(
      removeDuplicates(usableSources, source => source.id),
      findings.probeResults,
    ).map(({ sources, media }, index) => ({
      id: `${reports[0].id}-${index}`,
      reports,
      sources,
      players: [],
      durationMs: media?.durationMs,
    }));
  });
}

/**
 * Returns one group for each video or audio item of the page, the most relevant first:
 * 1. clusterReports joins the reports that share a resource.
 * 2. createSourceFilter drops the sources that are not whole media.
 * 3. splitByDuration separates different videos within a cluster.
 * 4. mergeDuplicateGroups joins the copies of a video that share no resource.
 * 5. createPlayerMatcher assigns each media element to a group, for rankGroups to sort by.
 */
export function buildMediaGroups(findings: PageFindings): MediaGroup[] {
  const groups = mergeDuplicateGroups(groupSources(findings));
  const findPlayerGroup = createPlayerMatcher(groups, findings.probeResults);
  for (const player of findings.players) {
    findPlayerGroup(player)?.players.push(player);
  }
  return rankGroups(groups, findings);
}
