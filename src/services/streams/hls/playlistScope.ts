import type { types } from 'hls-parser';

import { parseHttpUrl } from '@/utils/url';

import { resolveMemberUrl } from '../manifest/resolveMemberUrl';
import { unescapeValue } from './parsePlaylist';

const VARIABLE_REFERENCE = /\{\$([\w-]+)\}/g;

/** What the URIs of one playlist are resolved against. */
export interface PlaylistScope {
  baseUrl: string;
  /** The values of its EXT-X-DEFINE tags. */
  variables: Map<string, string>;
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
  return { baseUrl, variables };
}

export function resolvePlaylistUri(
  uri: string,
  { baseUrl, variables }: PlaylistScope,
): string {
  const substituted = uri.replace(
    VARIABLE_REFERENCE,
    (reference, name: string) => variables.get(name) ?? reference,
  );
  return resolveMemberUrl(unescapeValue(substituted), baseUrl);
}
