import type { MediaCandidate } from '@/types/candidate';
import type { MediaGroup, PageFindings } from '@/types/detection';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { getGroupTitle } from './getGroupTitle';
import { getGroupField, hasOnlyOrigin } from './groupFields';
import { listGroupVariants } from './listGroupVariants';
import { listUnprobedSources } from './offerableGroups';
import { isManifestFormat } from './mediaFormat';

/** A request that follows an unprobed manifest may prove to be its child playlist or track. */
function removePossibleMembers(
  groups: MediaGroup[],
  { reports, probeResults }: PageFindings,
): MediaGroup[] {
  const pendingIds = new Set(
    listUnprobedSources(groups, probeResults)
      .filter(source => isManifestFormat(source.format))
      .map(source => source.id),
  );
  const pendingIndex = reports.findIndex(({ sources }) =>
    sources.some(source => pendingIds.has(source.id)),
  );
  const laterReports = new Set(
    pendingIndex < 0 ? [] : reports.slice(pendingIndex),
  );
  return groups.filter(
    group =>
      !(hasOnlyOrigin(group, 'network') && laterReports.has(group.reports[0])),
  );
}

/** The page's own image shows its main video, not a linked file or one video among several. */
function canUsePageThumbnail(group: MediaGroup, groups: MediaGroup[]): boolean {
  return !groups.some(
    other =>
      other !== group &&
      other.reports[0].pageUrl === group.reports[0].pageUrl &&
      !getGroupField(other, 'thumbnailUrl') &&
      (hasOnlyOrigin(group, 'link') || !hasOnlyOrigin(other, 'link')),
  );
}

/** Returns a candidate for each of groups that has a variant to offer. */
export function buildCandidates(
  groups: MediaGroup[],
  findings: PageFindings,
): MediaCandidate[] {
  return removePossibleMembers(groups, findings).flatMap(group => {
    const sourceVariants = listGroupVariants(
      group.sources,
      findings.probeResults,
    );
    if (sourceVariants.length === 0) {
      return [];
    }
    const [highest] = sourceVariants;
    const { pageUrl } = group.reports[group.reports.length - 1];
    const page = findings.pages.find(({ url }) => url === pageUrl);
    const subtitles = [...group.players, ...group.reports].flatMap(
      description => description.subtitles ?? [],
    );
    return {
      id: group.id,
      pageUrl,
      title: getGroupTitle(group, page?.title),
      thumbnailUrl:
        getGroupField(group, 'thumbnailUrl') ??
        (canUsePageThumbnail(group, groups) ? page?.thumbnailUrl : undefined),
      durationMs: group.durationMs ?? getGroupField(group, 'durationMs'),
      kind: highest.variant.isAudioOnly ? 'audio' : 'video',
      variants: sourceVariants.map(({ variant }) => variant),
      subtitles: removeDuplicates(subtitles, ({ url }) => url),
      requestContext: highest.source.requestContext,
    };
  });
}
