import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaEntry } from '@/types/library';

import {
  getJournalPath,
  getRelocatedPath,
  getThumbnailPath,
} from './mediaPaths';
import { prepareMediaDirectory } from './prepareMediaDirectory';
import { deleteShareCopies } from './shareCopies';

/** Returns every path at which the media can have a sidecar. */
function getSidecarPaths({ mediaFile, subtitleTracks }: MediaEntry): string[] {
  return [
    mediaFile.thumbnailPath ?? getThumbnailPath(mediaFile),
    ...subtitleTracks.map(track => track.path),
    getJournalPath(mediaFile),
  ];
}

export function deleteSidecars(
  fileSystem: FileSystem,
  entry: MediaEntry,
): void {
  getSidecarPaths(entry).forEach(path => fileSystem.deletePath(path));
}

/** Deletes the media, its sidecars and its copies for sharing. */
export function deleteEntryFiles(
  fileSystem: FileSystem,
  entry: MediaEntry,
): void {
  fileSystem.deletePath(entry.mediaFile.path);
  deleteSidecars(fileSystem, entry);
  deleteShareCopies(fileSystem, entry.mediaFile.id);
}

/**
 * Moves the media and its sidecars into the Locker or, unless locked, the Library.
 * On an error it moves them back and rethrows. Renaming the media is the commit point:
 * after a kill, reconciliation makes the record and the sidecars follow it.
 */
export function moveEntryFiles(
  fileSystem: FileSystem,
  entry: MediaEntry,
  locked: boolean,
): void {
  prepareMediaDirectory(fileSystem, locked);
  if (locked) {
    deleteShareCopies(fileSystem, entry.mediaFile.id);
  }
  const existingPaths = [
    entry.mediaFile.path,
    ...getSidecarPaths(entry),
  ].filter(path => fileSystem.getFileSize(path) !== undefined);
  const movedPaths: string[] = [];
  try {
    for (const path of existingPaths) {
      fileSystem.moveFile(path, getRelocatedPath(path, locked));
      movedPaths.push(path);
    }
  } catch (error) {
    for (const path of movedPaths.reverse()) {
      fileSystem.moveFile(getRelocatedPath(path, locked), path);
    }
    throw error;
  }
}
