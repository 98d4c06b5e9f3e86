import type { DetectedReport, PageFindings } from '@/types/detection';
import type { PageDetails, PlayerReport } from '@/types/pageMessage';
import { sumBy } from '@/utils/sumBy';

import { buildMediaGroups } from './buildMediaGroups';

export const MAX_REPORT_COUNT = 300;
const MAX_PLAYER_COUNT = 60;
const MAX_PAGE_COUNT = 60;
/** The reports of the most relevant videos, which outlast newer ones. */
const RETAINED_REPORT_COUNT = 60;

/** Bounds the memory that the embedded manifests of one document use. */
export const MAX_TOTAL_MANIFEST_LENGTH = 16 * 1024 * 1024;

export interface FindingsUpdate {
  pageUrl: string;
  pageDetails?: PageDetails;
  reports: DetectedReport[];
  players: PlayerReport[];
}

function getReportKey({ origin, sources }: DetectedReport): string {
  return `${origin} ${sources.length} ${sources[0].id}`;
}

/** A repeated report replaces the earlier one and keeps its id and index. */
function addReports(
  reports: DetectedReport[],
  newReports: DetectedReport[],
): DetectedReport[] {
  const reportsByKey = new Map<string, DetectedReport>();
  for (const report of [...reports, ...newReports]) {
    const key = getReportKey(report);
    const { id, title, thumbnailUrl } = reportsByKey.get(key) ?? report;
    reportsByKey.set(key, {
      ...report,
      id,
      title: report.title ?? title,
      thumbnailUrl: report.thumbnailUrl ?? thumbnailUrl,
    });
  }
  return [...reportsByKey.values()];
}

/** Drops the oldest reports whose embedded manifests exceed MAX_TOTAL_MANIFEST_LENGTH. */
function evictManifests(reports: DetectedReport[]): DetectedReport[] {
  const keptReports: DetectedReport[] = [];
  let totalLength = 0;
  for (const report of [...reports].reverse()) {
    const length = sumBy(
      report.sources,
      source => source.manifestText?.length ?? 0,
    );
    if (totalLength + length <= MAX_TOTAL_MANIFEST_LENGTH) {
      keptReports.push(report);
      totalLength += length;
    }
  }
  return keptReports.reverse();
}

/** Idle elements are evicted first, so that they cannot displace a playing or protected one. */
function addPlayers(
  players: PlayerReport[],
  newPlayers: PlayerReport[],
): PlayerReport[] {
  const playersById = new Map(
    [...players, ...newPlayers].map(player => [player.id, player]),
  );
  const getPriority = (player: PlayerReport): number =>
    Number(player.isPlaying || player.isProtected);
  return [...playersById.values()]
    .sort((first, second) => getPriority(first) - getPriority(second))
    .slice(-MAX_PLAYER_COUNT);
}

/** Keeps the most relevant and the newest reports, with their probe results. */
function evictReports(findings: PageFindings): PageFindings {
  const keptReports = new Set([
    ...buildMediaGroups(findings)
      .flatMap(group => group.reports)
      .slice(0, RETAINED_REPORT_COUNT),
    ...findings.reports.slice(-(MAX_REPORT_COUNT - RETAINED_REPORT_COUNT)),
  ]);
  const reports = findings.reports.filter(report => keptReports.has(report));
  const probeResults = Object.fromEntries(
    reports
      .flatMap(report => report.sources)
      .map(({ id }) => [id, findings.probeResults[id]]),
  );
  return { ...findings, reports, probeResults };
}

/** Returns findings with update applied and every list within its bound. */
export function updateFindings(
  findings: PageFindings,
  { pageUrl, pageDetails, reports, players }: FindingsUpdate,
): PageFindings {
  const pages = pageDetails
    ? [
        ...findings.pages.filter(page => page.url !== pageUrl),
        { ...pageDetails, url: pageUrl },
      ]
    : findings.pages;
  const updatedFindings = {
    ...findings,
    pageUrl,
    pages: pages.slice(-MAX_PAGE_COUNT),
    reports: evictManifests(addReports(findings.reports, reports)),
    players: addPlayers(findings.players, players),
    openedSourceId: players.some(player => player.isPlaying)
      ? undefined
      : findings.openedSourceId,
  };
  return updatedFindings.reports.length > MAX_REPORT_COUNT
    ? evictReports(updatedFindings)
    : updatedFindings;
}
