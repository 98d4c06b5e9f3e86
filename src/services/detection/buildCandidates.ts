import type { MediaCandidate } from '@/types/candidate';
import type { MediaGroup, PageFindings } from '@/types/detection';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { isManifestFormat } from '../media/mediaFormat';
import { getGroupTitle } from './getGroupTitle';
import { getGroupField, hasOnlyOrigin, hasOrigin } from './groupFields';
import { listGroupVariants } from './listGroupVariants';
import { listUnprobedSources } from './offerableGroups';

/** Hides each request that follows an unprobed manifest: it may be that manifest's child playlist or track. */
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
  const competingGroups = groups.filter(
    other =>
      other !== group &&
      other.reports[0].pageUrl === group.reports[0].pageUrl &&
      !getGroupField(other, 'thumbnailUrl'),
  );
  return hasOnlyOrigin(group, 'link')
    ? competingGroups.length === 0
    : competingGroups.every(other => hasOnlyOrigin(other, 'link'));
}

/** A feed prefetches a stream under the previous post's URL, so a stream in a player takes the current URL. */
function getGroupPageUrl(group: MediaGroup, { pageUrl }: PageFindings): string {
  const { reports, players } = group;
  return players.length > 0 && !hasOrigin(group, 'element')
    ? pageUrl
    : reports[reports.length - 1].pageUrl;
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
    const pageUrl = getGroupPageUrl(group, findings);
    const page =
      findings.pages.find(({ url, title }) => url === pageUrl && title) ??
      findings.pages.at(-1);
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
