import type { MediaGroup, ProbeResults } from '@/types/detection';
import type { PlayerReport } from '@/types/pageMessage';

import { isManifestFormat } from '../media/mediaFormat';
import { getGroupField } from './groupFields';
import { getResourceKey } from './mediaUrl';
import { areDurationsEqual, getProbedMedia } from './probeResults';

function listResourceKeys(
  { sources }: MediaGroup,
  probeResults: ProbeResults,
): string[] {
  return sources.flatMap(source => [
    source.resourceKey,
    getProbedMedia(source, probeResults)?.finalResourceKey ??
      source.resourceKey,
    ...(probeResults[source.id]?.memberKeys ?? []),
  ]);
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

/** Returns the streams on segmentUrl's host whose URLs share the longest prefix with it. */
function findNearestStreams(
  segmentUrl: string,
  streamKeys: [MediaGroup, string[]][],
): MediaGroup[] {
  const streams = streamKeys.map(([group, keys]) => ({
    group,
    prefixLength: keys.reduce(
      (length, key) => Math.max(length, getCommonPrefixLength(segmentUrl, key)),
      0,
    ),
  }));
  const minLength = `${new URL(segmentUrl).origin}/`.length;
  const maxLength = Math.max(
    minLength,
    ...streams.map(stream => stream.prefixLength),
  );
  return streams
    .filter(({ prefixLength }) => prefixLength === maxLength)
    .map(({ group }) => group);
}

function getSoleMatch(groups: MediaGroup[]): MediaGroup | undefined {
  return groups.length === 1 ? groups[0] : undefined;
}

/**
 * Returns a function that finds the group that an element plays. A blob: source names no file,
 * so the poster, the directory of the segments and the duration are tried in turn.
 */
export function createPlayerMatcher(
  groups: MediaGroup[],
  probeResults: ProbeResults,
): (player: PlayerReport) => MediaGroup | undefined {
  const keysByGroup = new Map(
    groups.map(group => [group, listResourceKeys(group, probeResults)]),
  );
  const groupsByKey = new Map(
    [...keysByGroup].flatMap(([group, keys]) =>
      keys.map(key => [key, group] as const),
    ),
  );

  const streamKeys = [...keysByGroup].filter(([{ sources }]) =>
    sources.some(({ format }) => isManifestFormat(format)),
  );
  const thumbnailUrls = groups.map(group =>
    getGroupField(group, 'thumbnailUrl'),
  );
  const probedGroups = groups.filter(group => group.durationMs);

  return ({ requestUrl = '', thumbnailUrl = '', durationMs }) =>
    groupsByKey.get(getResourceKey(requestUrl)) ??
    getSoleMatch(
      groups.filter((_, index) => thumbnailUrls[index] === thumbnailUrl),
    ) ??
    getSoleMatch(
      requestUrl ? findNearestStreams(requestUrl, streamKeys) : [],
    ) ??
    getSoleMatch(
      probedGroups.filter(group =>
        areDurationsEqual(group.durationMs, durationMs),
      ),
    );
}
