import type { FileSystem } from '@/types/adapters/fileSystem';

import {
  getMediaDirectory,
  JOURNAL_EXTENSION,
  splitExtension,
  THUMBNAIL_EXTENSION,
} from './mediaPaths';

/** The files on the disk that belong to one id. */
export interface StoredFiles {
  media?: { path: string; locked: boolean };
  /** In either directory. */
  sidecarPaths: string[];
}

function parseFileName(name: string): { id: string; isSidecar: boolean } {
  const { stem, extension } = splitExtension(name);
  if (extension === 'srt' || extension === 'vtt') {
    return { id: splitExtension(stem).stem, isSidecar: true };
  }
  return {
    id: stem,
    isSidecar:
      extension === THUMBNAIL_EXTENSION || extension === JOURNAL_EXTENSION,
  };
}

/** Groups the files of the Library and the Locker by id, with one native call per directory. */
export async function scanMediaDirectories(
  fileSystem: FileSystem,
): Promise<Map<string, StoredFiles>> {
  const storedFilesById = new Map<string, StoredFiles>();

  // The Locker is last, so that media in both directories counts as locked.
  for (const locked of [false, true]) {
    const directory = getMediaDirectory(locked);
    for (const name of await fileSystem.listNamesAsync(directory)) {
      if (name.startsWith('.')) {
        continue;
      }
      const path = `${directory}/${name}`;
      const { id, isSidecar } = parseFileName(name);
      const storedFiles = storedFilesById.get(id) ?? { sidecarPaths: [] };
      storedFilesById.set(id, storedFiles);
      if (isSidecar) {
        storedFiles.sidecarPaths.push(path);
      } else {
        storedFiles.media = { path, locked };
      }
    }
  }
  return storedFilesById;
}
