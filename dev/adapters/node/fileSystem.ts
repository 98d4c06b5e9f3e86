import fs from 'node:fs';
import nodePath from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import type {
  DirectoryEntry,
  FileHandle,
  FileSystem,
} from '@/types/adapters/fileSystem';

function openFileHandle(
  absolutePath: string,
  mode: 'read' | 'write',
): FileHandle {
  const { O_CREAT, O_RDONLY, O_RDWR } = fs.constants;
  const descriptor = fs.openSync(
    absolutePath,
    mode === 'read' ? O_RDONLY : O_RDWR | O_CREAT,
  );
  return {
    readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(
        0,
        fs.readSync(descriptor, bytes, 0, length, offset),
      );
    },
    writeBytes(offset, bytes) {
      let writtenCount = 0;
      while (writtenCount < bytes.length) {
        writtenCount += fs.writeSync(
          descriptor,
          bytes,
          writtenCount,
          bytes.length - writtenCount,
          offset + writtenCount,
        );
      }
    },
    close: () => fs.closeSync(descriptor),
  };
}

/** Stores files below rootDirectory, which is created when it is absent. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  fs.mkdirSync(rootDirectory, { recursive: true });
  const resolvePath = (path: string): string =>
    nodePath.resolve(rootDirectory, path);

  function getFileSize(path: string): number | undefined {
    const stats = fs.statSync(resolvePath(path), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : undefined;
  }

  function listDirectory(path: string): DirectoryEntry[] {
    const entries = fs.existsSync(resolvePath(path))
      ? fs.readdirSync(resolvePath(path), { withFileTypes: true })
      : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
    }));
  }

  function getDirectorySize(path: string): number {
    return listDirectory(path).reduce((total, { name, isDirectory }) => {
      const entryPath = nodePath.join(path, name);
      return (
        total +
        (isDirectory
          ? getDirectorySize(entryPath)
          : (getFileSize(entryPath) ?? 0))
      );
    }, 0);
  }

  return {
    getUri: path => pathToFileURL(resolvePath(path)).href,
    getFileSize,
    getDirectorySize,
    measureUsedBytes: async () => getDirectorySize(''),
    getDiskSpace() {
      const { bavail, blocks, bsize } = fs.statfsSync(rootDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
    listDirectory,
    listNames: path => listDirectory(path).map(entry => entry.name),
    listNamesAsync: async path => listDirectory(path).map(entry => entry.name),
    createDirectory: path =>
      fs.mkdirSync(resolvePath(path), { recursive: true }),
    readBytes: async path =>
      new Uint8Array(await fs.promises.readFile(resolvePath(path))),
    readText: path => fs.promises.readFile(resolvePath(path), 'utf8'),
    writeFile: (path, content) => fs.writeFileSync(resolvePath(path), content),
    openFile: (path, mode) => openFileHandle(resolvePath(path), mode),
    moveFile(sourcePath, destinationPath) {
      if (fs.existsSync(resolvePath(destinationPath))) {
        throw new Error(`EEXIST: a file exists at "${destinationPath}"`);
      }
      fs.renameSync(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    copyFile: (sourcePath, destinationPath) =>
      fs.promises.copyFile(
        resolvePath(sourcePath),
        resolvePath(destinationPath),
        fs.constants.COPYFILE_EXCL,
      ),
    deletePath: path =>
      fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    yieldToEventLoop: () => setImmediate(),
  };
}
