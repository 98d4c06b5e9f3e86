import type { FileSystem } from '@/types/adapters/fileSystem';
import type { PlayerSource } from '@/types/adapters/playback';
import type { MediaFile } from '@/types/library';
import { getDisplayHost } from '@/utils/url';

/** Describes mediaFile for the player. A locked file's name, source and artwork are left out. */
export function buildPlayerSource(
  fileSystem: FileSystem,
  { path, kind, locked, name, sourcePageUrl, thumbnailPath }: MediaFile,
  startPositionMs: number,
): PlayerSource {
  return {
    uri: fileSystem.getUri(path),
    kind,
    startPositionMs,
    metadata: locked
      ? undefined
      : {
          title: name,
          artist: sourcePageUrl && getDisplayHost(sourcePageUrl),
          artwork: thumbnailPath && fileSystem.getUri(thumbnailPath),
        },
  };
}
