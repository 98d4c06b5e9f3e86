import type { FileSystem } from '@/types/adapters/fileSystem';

/** Where a file is built. A file exists at path only once it is complete. */
export interface WorkPaths {
  path: string;
  directory: string;
  /** The bytes from offset 0 that have arrived so far. */
  dataPath: string;
}

export function getWorkPaths(path: string): WorkPaths {
  const directory = `${path}.partial`;
  return { path, directory, dataPath: `${directory}/data` };
}

/** Renames the complete data to its final path. */
export function commitFile(
  fileSystem: FileSystem,
  { path, directory, dataPath }: WorkPaths,
): void {
  fileSystem.moveFile(dataPath, path);
  fileSystem.deletePath(directory);
}
