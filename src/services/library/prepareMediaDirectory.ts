import type { FileSystem } from '@/types/adapters/fileSystem';

import { getMediaDirectory } from './mediaPaths';

/** Creates the Library directory or, if locked, the Locker directory with its .nomedia file. */
export function prepareMediaDirectory(
  fileSystem: FileSystem,
  locked: boolean,
): void {
  const directory = getMediaDirectory(locked);
  const noMediaPath = `${directory}/.nomedia`;
  fileSystem.createDirectory(directory);
  if (locked && fileSystem.getFileSize(noMediaPath) === undefined) {
    fileSystem.writeFile(noMediaPath, '');
  }
}
