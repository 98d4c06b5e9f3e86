import type { MediaEntry, MediaInfo, SubtitleTrack } from '@/types/library';
import { createId } from '@/utils/createId';

import { deleteSidecars } from './entryFiles';
import { writeJournal } from './journal';
import { getMediaPath, getSubtitlePath, getThumbnailPath } from './mediaPaths';
import { sanitizeMediaName } from './names';
import { prepareMediaDirectory } from './prepareMediaDirectory';
import { inferMediaKind, resolveMediaInfo } from './resolveMediaInfo';
import { saveThumbnail, type ThumbnailAdapters } from './saveThumbnail';

/** A complete file in the temporary directory. The caller deletes that directory afterwards. */
export interface NewMedia {
  id: string;
  tempPath: string;
  extension: string;
  name: string;
  locked: boolean;
  sourcePageUrl?: string;
  /** Used when the container cannot be read. */
  fallbackInfo?: Partial<MediaInfo>;
  artworkTempPath?: string;
  subtitles?: Pick<SubtitleTrack, 'path' | 'label' | 'format'>[];
}

function buildSubtitleTracks(media: NewMedia): SubtitleTrack[] {
  return (media.subtitles ?? []).map(({ label, format }) => {
    const id = createId();
    const path = getSubtitlePath(media, id, format);
    return { id, mediaFileId: media.id, label, format, path };
  });
}

async function buildEntry(
  adapters: ThumbnailAdapters,
  media: NewMedia,
): Promise<MediaEntry> {
  const { tempPath, extension, fallbackInfo } = media;
  const info = await resolveMediaInfo(adapters.fileSystem, tempPath, {
    ...fallbackInfo,
    kind: fallbackInfo?.kind ?? inferMediaKind(extension),
    durationMs: fallbackInfo?.durationMs ?? 0,
  });
  const hasThumbnail = await saveThumbnail(adapters, {
    mediaPath: tempPath,
    info,
    artworkPath: media.artworkTempPath,
    outputPath: getThumbnailPath(media),
  });
  return {
    mediaFile: {
      ...info,
      id: media.id,
      name: sanitizeMediaName(media.name),
      path: getMediaPath(media, extension),
      thumbnailPath: hasThumbnail ? getThumbnailPath(media) : undefined,
      sizeBytes: adapters.fileSystem.getFileSize(tempPath) ?? 0,
      locked: media.locked,
      lastPositionMs: 0,
      createdAt: new Date().toISOString(),
      sourcePageUrl: media.sourcePageUrl,
    },
    subtitleTracks: buildSubtitleTracks(media),
  };
}

/**
 * Writes the sidecars and the journal, then renames the media into its directory.
 * That rename is the commit point: a rejection or a kill before it leaves tempPath untouched.
 */
export async function storeNewMedia(
  adapters: ThumbnailAdapters,
  media: NewMedia,
): Promise<MediaEntry> {
  const { fileSystem } = adapters;
  prepareMediaDirectory(fileSystem, media.locked);
  const entry = await buildEntry(adapters, media);
  try {
    for (const [index, { path }] of (media.subtitles ?? []).entries()) {
      await fileSystem.copyFile(path, entry.subtitleTracks[index].path);
    }
    writeJournal(fileSystem, entry);
    fileSystem.moveFile(media.tempPath, entry.mediaFile.path);
  } catch (error) {
    deleteSidecars(fileSystem, entry);
    throw error;
  }
  return entry;
}
