import type { types } from 'hls-parser';

import { parseHttpUrl } from '@/utils/url';

import { assertWithinLimit, MAX_TOTAL_URL_LENGTH } from '../limits';
import { resolveMemberUrl } from '../manifest/resolveMemberUrl';
import { unescapeValue } from './parsePlaylist';

const VARIABLE_REFERENCE = /\{\$([\w-]+)\}/g;

/** What the URIs of one playlist are resolved against. */
export interface PlaylistScope {
  baseUrl: string;
  /** The values of its EXT-X-DEFINE tags. */
  variables: Map<string, string>;
  /** The characters that the base URL and the variables have added to its URIs so far. */
  expandedLength: number;
}

export function createPlaylistScope(
  { defines = [] }: types.Playlist,
  baseUrl: string,
  masterScope?: PlaylistScope,
): PlaylistScope {
  const query = parseHttpUrl(baseUrl)?.searchParams;
  const variables = new Map(masterScope?.variables);
  for (const { NAME, VALUE, QUERYPARAM } of defines) {
    if (NAME) {
      variables.set(NAME, VALUE);
    } else if (QUERYPARAM) {
      variables.set(QUERYPARAM, query?.get(QUERYPARAM) ?? '');
    }
  }
  return { baseUrl, variables, expandedLength: 0 };
}

function countExpansion(scope: PlaylistScope, text: string): string {
  scope.expandedLength += text.length;
  assertWithinLimit(
    scope.expandedLength,
    MAX_TOTAL_URL_LENGTH,
    'URL characters',
  );
  return text;
}

export function resolvePlaylistUri(uri: string, scope: PlaylistScope): string {
  const substituted = uri.replace(
    VARIABLE_REFERENCE,
    (reference, name: string) =>
      countExpansion(scope, scope.variables.get(name) ?? reference),
  );
  return resolveMemberUrl(
    unescapeValue(substituted),
    countExpansion(scope, scope.baseUrl),
  );
}
