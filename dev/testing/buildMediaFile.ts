import { getMediaPath, getThumbnailPath } from '@/services/library/mediaPaths';
import type { MediaFile } from '@/types/library';

let builtCount = 0;

/** Builds a ten-minute 720p video with a unique id and name; its paths follow id, kind and locked. */
export function buildMediaFile(overrides: Partial<MediaFile> = {}): MediaFile {
  builtCount += 1;
  const {
    id = `file${builtCount}`,
    kind = 'video',
    locked = false,
  } = overrides;
  return {
    id,
    kind,
    locked,
    name: `Clip ${builtCount}`,
    path: getMediaPath({ id, locked }, kind === 'video' ? 'mp4' : 'm4a'),
    thumbnailPath: getThumbnailPath({ id, locked }),
    sizeBytes: 1000,
    durationMs: 600_000,
    ...(kind === 'video' && { width: 1280, height: 720 }),
    lastPositionMs: 0,
    createdAt: '2026-01-06T12:00:00.000Z',
    ...overrides,
  };
}
