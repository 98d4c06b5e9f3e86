import {
  LIBRARY_DIRECTORY,
  LOCKER_DIRECTORY,
  TEMP_DIRECTORY,
} from '@/constants/directories';
import type { MediaFile, SubtitleFormat } from '@/types/library';

/**
 * Determines every path of a media file. Its sidecars share its directory and its id:
 *
 *     <id>.<extension>          the media
 *     <id>.jpg                  the thumbnail
 *     <id>.<trackId>.<format>   a subtitle track
 *     <id>.json                 the journal, until the state holds the record
 */
export type MediaLocation = Pick<MediaFile, 'id' | 'locked'>;

export const THUMBNAIL_EXTENSION = 'jpg';
export const JOURNAL_EXTENSION = 'json';

/** Holds one subdirectory for each running import. */
export const IMPORT_DIRECTORY = `${TEMP_DIRECTORY}/import`;

export function getMediaDirectory(locked: boolean): string {
  return locked ? LOCKER_DIRECTORY : LIBRARY_DIRECTORY;
}

export function getMediaPath(
  { id, locked }: MediaLocation,
  extension: string,
): string {
  return `${getMediaDirectory(locked)}/${id}.${extension}`;
}

export function getThumbnailPath(location: MediaLocation): string {
  return getMediaPath(location, THUMBNAIL_EXTENSION);
}

export function getJournalPath(location: MediaLocation): string {
  return getMediaPath(location, JOURNAL_EXTENSION);
}

export function getSubtitlePath(
  location: MediaLocation,
  trackId: string,
  format: SubtitleFormat,
): string {
  return getMediaPath(location, `${trackId}.${format}`);
}

/** Returns the path that the same file has in the Locker or, unless locked, in the Library. */
export function getRelocatedPath(path: string, locked: boolean): string {
  return getMediaDirectory(locked) + path.slice(path.lastIndexOf('/'));
}

/** Splits at the last dot; extension is lowercase, and empty without a dot. */
export function splitExtension(fileName: string): {
  stem: string;
  extension: string;
} {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex < 0
    ? { stem: fileName, extension: '' }
    : {
        stem: fileName.slice(0, dotIndex),
        extension: fileName.slice(dotIndex + 1).toLowerCase(),
      };
}
