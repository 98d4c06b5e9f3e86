import type { TextResponse } from '@/types/http';
import type { StreamContext } from '@/types/stream';

import type { Manifest, Presentation, SegmentList } from '../manifest/types';
import { listHlsSegments } from './listHlsSegments';
import { parsePlaylist } from './parsePlaylist';
import { createPlaylistScope } from './playlistScope';
import { readMasterPlaylist } from './readMasterPlaylist';

const AUDIO_FILE_URL = /^[^?]*\.(aac|mp3|m4a|ac3|ec3)(\?|$)/i;

/** A media playlist names no codecs, so only its file extensions can mark it as audio. */
function toPresentation(segmentList: SegmentList): Presentation {
  const isAudio = segmentList.segments.every(
    ({ url, isInitialization }) => isInitialization || AUDIO_FILE_URL.test(url),
  );
  const rendition = { id: 'main', loadSegments: async () => segmentList };
  return {
    [isAudio ? 'audio' : 'video']: rendition,
    subtitles: [],
    codecs: [],
  };
}

/** Reads a master or media playlist. A master's media playlists are requested on demand. */
export function readHlsManifest(
  { text, finalUrl }: TextResponse,
  context: StreamContext,
): Manifest {
  const playlist = parsePlaylist(text);
  const scope = createPlaylistScope(playlist, finalUrl);
  if (playlist.isMasterPlaylist) {
    return readMasterPlaylist(playlist, scope, context);
  }
  return {
    format: 'hls',
    listPresentations: () => [toPresentation(listHlsSegments(playlist, scope))],
    memberUrls: [],
  };
}
