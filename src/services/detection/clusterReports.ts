import type {
  DetectedReport,
  PageFindings,
  ProbeResults,
} from '@/types/detection';

import { removeQualityLabels } from './mediaUrl';
import { getProbedMedia, isLikelyMedia } from './probeResults';

/** Maps the resource key of each child playlist and track file to that of its manifest. */
function mapMembersToManifests({
  reports,
  probeResults,
}: PageFindings): Map<string, string> {
  const manifestKeys = new Map<string, string>();
  for (const source of reports.flatMap(report => report.sources)) {
    for (const memberKey of probeResults[source.id]?.memberKeys ?? []) {
      manifestKeys.set(memberKey, source.resourceKey);
    }
  }
  return manifestKeys;
}

/** Links, requests or successive sources of one element that differ only in quality share this key. */
function getQualityKey(
  { origin, playerId = '' }: DetectedReport,
  resourceKey: string,
): string | undefined {
  return origin === 'json' || origin === 'json_ld'
    ? undefined
    : `${origin} ${playerId} ${removeQualityLabels(resourceKey)}`;
}

/** Returns the keys that join report to others. A URL that is not media, such as a shared page, gives none. */
function listReportKeys(
  report: DetectedReport,
  probeResults: ProbeResults,
  manifestKeys: Map<string, string>,
): string[] {
  return report.sources
    .filter(source => isLikelyMedia(source, probeResults[source.id]))
    .flatMap(source => [
      source.resourceKey,
      manifestKeys.get(source.resourceKey),
      getProbedMedia(source, probeResults)?.finalResourceKey,
      getQualityKey(report, source.resourceKey),
    ])
    .filter(key => key !== undefined);
}

/** Partitions the reports so that those which name a common resource are together. Keeps their order. */
export function clusterReports(findings: PageFindings): DetectedReport[][] {
  const { reports, probeResults } = findings;
  const manifestKeys = mapMembersToManifests(findings);
  // A disjoint-set forest over the indexes of reports.
  const parentIndexes = reports.map((_, index) => index);
  const findRoot = (index: number): number =>
    parentIndexes[index] === index ? index : findRoot(parentIndexes[index]);

  const indexesByKey = new Map<string, number>();
  reports.forEach((report, index) => {
    for (const key of listReportKeys(report, probeResults, manifestKeys)) {
      parentIndexes[findRoot(index)] = findRoot(indexesByKey.get(key) ?? index);
      indexesByKey.set(key, index);
    }
  });

  const clusters = new Map<number, DetectedReport[]>();
  reports.forEach((report, index) => {
    const cluster = clusters.get(findRoot(index)) ?? [];
    cluster.push(report);
    clusters.set(findRoot(index), cluster);
  });
  return [...clusters.values()];
}
