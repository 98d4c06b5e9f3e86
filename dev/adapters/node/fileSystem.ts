import fs from 'node:fs';
import nodePath from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import type { FileHandle, FileSystem } from '@/types/adapters/fileSystem';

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
      const bytes = Buffer.allocUnsafeSlow(length);
      const readCount = fs.readSync(descriptor, bytes, 0, length, offset);
      return new Uint8Array(bytes.buffer, 0, readCount);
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

  function listNames(path: string): string[] {
    return fs.existsSync(resolvePath(path))
      ? fs.readdirSync(resolvePath(path))
      : [];
  }

  async function measureUsedBytes(): Promise<number> {
    const paths = fs.readdirSync(rootDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    return paths.reduce((total, path) => total + (getFileSize(path) ?? 0), 0);
  }

  return {
    getUri: path => pathToFileURL(resolvePath(path)).href,
    getFileSize,
    measureUsedBytes,
    getDiskSpace() {
      const { bavail, blocks, bsize } = fs.statfsSync(rootDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
    listNames,
    listNamesAsync: async path => listNames(path),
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
