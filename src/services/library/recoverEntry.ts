import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaEntry, MediaFile, SubtitleTrack } from '@/types/library';

import { readJournal } from './journal';
import {
  getJournalPath,
  getRelocatedPath,
  getThumbnailPath,
  splitExtension,
} from './mediaPaths';
import { inferMediaKind } from './resolveMediaInfo';

export interface UnrecordedMedia extends Pick<
  MediaFile,
  'id' | 'path' | 'locked'
> {
  /** As scanned, in either directory. */
  sidecarPaths: string[];
}

function buildPlaceholderRecord(
  fileSystem: FileSystem,
  { id, path, locked }: UnrecordedMedia,
): MediaFile {
  const kind = inferMediaKind(splitExtension(path).extension);
  return {
    id,
    path,
    locked,
    kind,
    name: `Recovered ${kind}`,
    sizeBytes: fileSystem.getFileSize(path) ?? 0,
    durationMs: 0,
    lastPositionMs: 0,
    createdAt: new Date().toISOString(),
    isInfoPending: true,
  };
}

function recoverSubtitleTracks(
  mediaFileId: string,
  sidecarPaths: string[],
  journalTracks: SubtitleTrack[] = [],
): SubtitleTrack[] {
  const tracks: SubtitleTrack[] = [];
  for (const path of sidecarPaths) {
    const { stem, extension: format } = splitExtension(path);
    if (format === 'srt' || format === 'vtt') {
      const id = splitExtension(stem).extension;
      const label =
        journalTracks.find(track => track.id === id)?.label ??
        `Subtitles ${tracks.length + 1}`;
      tracks.push({ id, mediaFileId, label, format, path });
    }
  }
  return tracks;
}

/** Builds the records of media from its journal or else its file names. Its sidecars must be beside it. */
export async function recoverEntry(
  fileSystem: FileSystem,
  media: UnrecordedMedia,
): Promise<MediaEntry> {
  const { id, path, locked } = media;
  const sidecarPaths = media.sidecarPaths.map(sidecarPath =>
    getRelocatedPath(sidecarPath, locked),
  );
  const journal = sidecarPaths.includes(getJournalPath(media))
    ? await readJournal(fileSystem, media)
    : undefined;
  const hasThumbnail = sidecarPaths.includes(getThumbnailPath(media));
  return {
    mediaFile: {
      ...(journal?.mediaFile ?? buildPlaceholderRecord(fileSystem, media)),
      path,
      locked,
      thumbnailPath: hasThumbnail ? getThumbnailPath(media) : undefined,
    },
    subtitleTracks: recoverSubtitleTracks(
      id,
      sidecarPaths,
      journal?.subtitleTracks,
    ),
  };
}
