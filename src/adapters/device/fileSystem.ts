import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileHandle, FileSystem } from '@/types/adapters/fileSystem';

/** Each read of Paths.document parses a URL and creates a native object. */
const storageRoot = Paths.document;

/** Returns the expo-file-system File for a path relative to the storage root. */
export function resolveFile(path: string): File {
  return new File(storageRoot, path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(storageRoot, path);
}

function openFile(path: string, mode: 'read' | 'write'): FileHandle {
  const file = resolveFile(path);
  // iOS opens existing files only.
  if (mode === 'write' && !file.exists) {
    file.create();
  }
  const handle = file.open(
    mode === 'read' ? FileMode.ReadOnly : FileMode.ReadWrite,
  );
  return {
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    writeBytes(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

/** Directory.size visits every file on the JavaScript thread; getInfoAsync does so on a native queue. */
async function measureDirectory(directory: Directory): Promise<number> {
  const info = await getInfoAsync(directory.uri);
  return info.exists ? info.size : 0;
}

/** Stores files in the app's private document directory. */
export function createNativeFileSystem(): FileSystem {
  const absentFileUri = new File(Paths.cache, 'absent').uri;

  return {
    getUri: path => resolveFile(path).uri,
    getFileSize(path) {
      const file = resolveFile(path);
      return file.exists ? file.size : undefined;
    },
    measureUsedBytes: async () =>
      (await measureDirectory(storageRoot)) +
      (await measureDirectory(Paths.cache)),
    getDiskSpace: () => ({
      freeBytes: Paths.availableDiskSpace,
      totalBytes: Paths.totalDiskSpace,
    }),
    // info() stats every descendant natively; list() parses two URLs in JavaScript for each child.
    listNames: path => resolveDirectory(path).info().files ?? [],
    async listNamesAsync(path) {
      const directory = resolveDirectory(path);
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    createDirectory: path =>
      resolveDirectory(path).create({ intermediates: true, idempotent: true }),
    readBytes: path => resolveFile(path).bytes(),
    readText: path => resolveFile(path).text(),
    writeFile: (path, content) => resolveFile(path).write(content),
    openFile,
    moveFile: (sourcePath, destinationPath) =>
      resolveFile(sourcePath).moveSync(resolveFile(destinationPath)),
    copyFile: (sourcePath, destinationPath) =>
      resolveFile(sourcePath).copy(resolveFile(destinationPath)),
    deletePath(path) {
      [resolveFile(path), resolveDirectory(path)]
        .find(entry => entry.exists)
        ?.delete();
    },
    async yieldToEventLoop() {
      // One stat call on the native queue. Unlike a timer, it also completes in the background.
      await getInfoAsync(absentFileUri);
    },
  };
}
