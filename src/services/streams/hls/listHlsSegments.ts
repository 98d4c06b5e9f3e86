import type { types } from 'hls-parser';

import type { StreamSegment, UnsupportedStreamReason } from '@/types/stream';
import { sumBy } from '@/utils/sumBy';

import { createByteRange } from '../manifest/createByteRange';
import type { SegmentList } from '../manifest/types';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { type PlaylistScope, resolvePlaylistUri } from './playlistScope';

export function isEncryptionKey(key?: types.Key): boolean {
  return Boolean(key) && key?.method !== 'NONE';
}

function findRefusalReason(
  playlist: types.MediaPlaylist,
  entries: types.Segment[],
): UnsupportedStreamReason | undefined {
  if (entries.some(({ key }) => isEncryptionKey(key))) {
    return 'encrypted';
  }
  if (!playlist.endlist && playlist.playlistType !== 'VOD') {
    return 'live';
  }
  if (entries.length === 0 || playlist.isIFrame) {
    return 'invalid_manifest';
  }
  return entries.some(({ gap }) => gap) ? 'gap' : undefined;
}

function toInitializationSegment(
  { uri, byterange }: types.MediaInitializationSection,
  scope: PlaylistScope,
): StreamSegment {
  return {
    url: resolvePlaylistUri(uri, scope),
    // hls-parser reports an omitted offset as -1.
    byteRange:
      byterange &&
      createByteRange(Math.max(0, byterange.offset), byterange.length),
    isInitialization: true,
  };
}

function toMediaSegment(
  { uri, byterange, duration, discontinuity }: types.Segment,
  scope: PlaylistScope,
): StreamSegment {
  return {
    url: resolvePlaylistUri(uri, scope),
    byteRange: byterange && createByteRange(byterange.offset, byterange.length),
    durationSeconds: duration > 0 ? duration : undefined,
    isDiscontinuity: discontinuity,
  };
}

/** Lists a media playlist's segments, each EXT-X-MAP before the first one that it applies to. */
export function listHlsSegments(
  playlist: types.MediaPlaylist,
  scope: PlaylistScope,
): SegmentList {
  // Tags after the last URI are parsed as an entry without one.
  const entries = playlist.segments.filter(({ uri }) => uri);
  const refusalReason = findRefusalReason(playlist, entries);
  if (refusalReason) {
    throw new UnsupportedStreamError(
      refusalReason,
      `media playlist refused: ${refusalReason}`,
    );
  }

  const segments = entries.flatMap((entry, index) => {
    const hasNewMap = entry.map?.uri && entry.map !== entries[index - 1]?.map;
    const segment = toMediaSegment(entry, scope);
    return hasNewMap
      ? [toInitializationSegment(entry.map, scope), segment]
      : segment;
  });
  return {
    segments,
    durationSeconds: sumBy(segments, segment => segment.durationSeconds ?? 0),
  };
}
