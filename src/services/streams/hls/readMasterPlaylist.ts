import type { types } from 'hls-parser';

import type { StreamContext } from '@/types/stream';

import { isAudioCodec, parseCodecList } from '../../media/codecSupport';
import type {
  Manifest,
  Presentation,
  Rendition,
  SegmentList,
  SubtitleRendition,
} from '../manifest/types';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { isEncryptionKey, listHlsSegments } from './listHlsSegments';
import { parsePlaylist, unescapeValue } from './parsePlaylist';
import {
  createPlaylistScope,
  type PlaylistScope,
  resolvePlaylistUri,
} from './playlistScope';

type RenditionFactory = (id: string, uri: string) => Rendition;

async function loadMediaPlaylist(
  uri: string,
  masterScope: PlaylistScope,
  context: StreamContext,
): Promise<SegmentList> {
  const url = resolvePlaylistUri(uri, masterScope);
  const { text, finalUrl } = await context.fetchText(url);
  const playlist = parsePlaylist(text);
  if (playlist.isMasterPlaylist) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      'expected a media playlist, received a master playlist',
    );
  }
  const scope = createPlaylistScope(playlist, finalUrl, masterScope);
  return listHlsSegments(playlist, scope);
}

/** Returns the rendition that a player starts with; undefined when it is muxed into the variant. */
function selectAudio(
  { audio }: types.Variant,
  createRendition: RenditionFactory,
): Rendition | undefined {
  const selected =
    audio.find(({ isDefault }) => isDefault) ??
    audio.find(({ autoselect }) => autoselect) ??
    audio.at(0);
  return selected?.uri
    ? createRendition(`${selected.groupId}/${selected.name}`, selected.uri)
    : undefined;
}

function listSubtitles(
  { subtitles }: types.Variant,
  createRendition: RenditionFactory,
): SubtitleRendition[] {
  return subtitles.flatMap(({ name, language, uri }) => {
    const label = unescapeValue(name || language || 'Subtitles');
    return uri ? { ...createRendition(label, uri), label } : [];
  });
}

function toPresentation(
  variant: types.Variant,
  createRendition: RenditionFactory,
): Presentation {
  const { uri, bandwidth, averageBandwidth, resolution } = variant;
  const codecs = parseCodecList(variant.codecs);
  const bitrate = averageBandwidth || bandwidth || undefined;
  const id = [resolution?.height, bandwidth, ...codecs].join('/');
  const main = createRendition(id, uri);
  const audio = selectAudio(variant, createRendition);

  if (!resolution && codecs.length > 0 && codecs.every(isAudioCodec)) {
    return { audio: audio ?? main, subtitles: [], codecs, bitrate };
  }
  return {
    video: main,
    audio,
    subtitles: listSubtitles(variant, createRendition),
    codecs,
    bitrate,
    width: resolution?.width || undefined,
    height: resolution?.height || undefined,
  };
}

function assertUnencrypted({ sessionKeyList }: types.MasterPlaylist): void {
  if (sessionKeyList.some(isEncryptionKey)) {
    throw new UnsupportedStreamError(
      'encrypted',
      'master playlist has an EXT-X-SESSION-KEY',
    );
  }
}

export function readMasterPlaylist(
  playlist: types.MasterPlaylist,
  scope: PlaylistScope,
  context: StreamContext,
): Manifest {
  // hls-parser takes whatever follows an EXT-X-STREAM-INF as its URI, even a tag.
  const variants = playlist.variants.filter(
    ({ uri }) => typeof uri === 'string',
  );
  const createRendition: RenditionFactory = (id, uri) => ({
    id,
    loadSegments: () => loadMediaPlaylist(uri, scope, context),
  });
  const memberUris = variants
    .flatMap(variant => [variant, ...variant.audio, ...variant.subtitles])
    .flatMap(({ uri }) => uri ?? []);

  return {
    format: 'hls',
    memberUrls: [...new Set(memberUris)].map(uri =>
      resolvePlaylistUri(uri, scope),
    ),
    listPresentations() {
      assertUnencrypted(playlist);
      return variants.map(variant => toPresentation(variant, createRendition));
    },
  };
}
