import type {
  DetectedSource,
  EmptyReason,
  MediaGroup,
  PageFindings,
  ProbeResult,
  ProbeResults,
} from '@/types/detection';
import { removeDuplicates } from '@/utils/removeDuplicates';

/** Bounds the sheet and, with it, the data that probes use on a long feed. */
export const MAX_CANDIDATE_COUNT = 30;

/** A recording without a duration in its header also plays as endless, but a probe finds its size. */
function isPlayedAsLive(
  { players, durationMs }: MediaGroup,
  results: (ProbeResult | undefined)[],
): boolean {
  const isProbed = !results.includes(undefined);
  const hasSize = results.some(
    result => result?.status === 'media' && result.variants[0].sizeBytes,
  );
  return (
    players.some(player => player.isLive) && isProbed && !durationMs && !hasSize
  );
}

function isGroupRefused(
  group: MediaGroup,
  probeResults: ProbeResults,
): boolean {
  const results = group.sources.map(source => probeResults[source.id]);
  return (
    group.players.some(player => player.isProtected) ||
    isPlayedAsLive(group, results) ||
    results.every(
      result => result?.status === 'protected' || result?.status === 'live',
    )
  );
}

/** Returns the most relevant groups that are neither protected nor live. Only these are probed. */
export function listOfferableGroups(
  groups: MediaGroup[],
  probeResults: ProbeResults,
): MediaGroup[] {
  return groups
    .filter(group => !isGroupRefused(group, probeResults))
    .slice(0, MAX_CANDIDATE_COUNT);
}

export function listUnprobedSources(
  groups: MediaGroup[],
  probeResults: ProbeResults,
): DetectedSource[] {
  const sources = groups.flatMap(group => group.sources);
  return removeDuplicates(sources, ({ id }) => id).filter(
    ({ id }) => !probeResults[id],
  );
}

export function getEmptyReason({
  players,
  probeResults,
}: PageFindings): EmptyReason {
  const statuses = Object.values(probeResults).map(result => result?.status);
  if (
    statuses.includes('protected') ||
    players.some(player => player.isProtected)
  ) {
    return 'protected';
  }
  if (statuses.includes('live') || players.some(player => player.isLive)) {
    return 'live';
  }
  return statuses.includes('unplayable') ? 'unplayable' : 'none_found';
}
