import type { FileHandle, FileSystem } from '@/types/adapters/fileSystem';

const TOTAL_BYTES = 64_000_000_000;
const INITIAL_FREE_BYTES = 25_000_000_000;

interface MemoryFile {
  /** May be longer than size, so that appending does not copy on every write. */
  buffer: Uint8Array<ArrayBuffer>;
  size: number;
}

export interface MemoryFileSystem extends FileSystem {
  /** Writes consume this space, and throw when they exceed it. */
  setFreeBytes(freeBytes: number): void;
  /** Returns the path of every file below directory, sorted. */
  listFilePaths(directory?: string): string[];
  getContent(path: string): Uint8Array<ArrayBuffer>;
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function isWithin(path: string, directory: string): boolean {
  return (
    directory === '' || path === directory || path.startsWith(`${directory}/`)
  );
}

/** Creates an empty file system; onFileChange receives each path that is written, moved or deleted. */
export function createMemoryFileSystem(
  onFileChange?: (path: string) => void,
): MemoryFileSystem {
  const files = new Map<string, MemoryFile>();
  const directories = new Set<string>();
  let freeBytes = INITIAL_FREE_BYTES;

  function getFile(path: string): MemoryFile {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return file;
  }

  function addFile(
    path: string,
    file: MemoryFile = { buffer: new Uint8Array(), size: 0 },
  ): MemoryFile {
    const parentPath = getParentPath(path);
    if (parentPath !== '' && !directories.has(parentPath)) {
      throw new Error(`ENOENT: no directory at "${parentPath}"`);
    }
    if (files.has(path)) {
      throw new Error(`EEXIST: a file exists at "${path}"`);
    }
    files.set(path, file);
    onFileChange?.(path);
    return file;
  }

  function deleteFile(path: string): void {
    freeBytes += files.get(path)?.size ?? 0;
    files.delete(path);
    onFileChange?.(path);
  }

  function writeBytes(path: string, offset: number, bytes: Uint8Array): void {
    const file = getFile(path);
    const size = Math.max(file.size, offset + bytes.length);
    if (size - file.size > freeBytes) {
      throw new Error(`ENOSPC: no space left on device, writing "${path}"`);
    }
    if (size > file.buffer.length) {
      const buffer = new Uint8Array(Math.max(size, file.buffer.length * 2));
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(bytes, offset);
    freeBytes -= size - file.size;
    file.size = size;
    onFileChange?.(path);
  }

  function getContent(path: string): Uint8Array<ArrayBuffer> {
    const { buffer, size } = getFile(path);
    return buffer.subarray(0, size);
  }

  function listFilePaths(directory = ''): string[] {
    return [...files.keys()].filter(path => isWithin(path, directory)).sort();
  }

  function listNames(directory: string): string[] {
    return [...directories, ...files.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(path => path.slice(path.lastIndexOf('/') + 1));
  }

  function openFile(path: string, mode: 'read' | 'write'): FileHandle {
    const file =
      mode === 'write' && !files.has(path) ? addFile(path) : getFile(path);
    return {
      readBytes: (offset, length) =>
        file.buffer.slice(offset, Math.min(offset + length, file.size)),
      writeBytes: (offset, bytes) => writeBytes(path, offset, bytes),
      close() {},
    };
  }

  return {
    getUri: path => `file:///documents/${path}`,
    getFileSize: path => files.get(path)?.size,
    measureUsedBytes: async () =>
      [...files.values()].reduce((total, { size }) => total + size, 0),
    getDiskSpace: () => ({ freeBytes, totalBytes: TOTAL_BYTES }),
    listNames,
    listNamesAsync: async path => listNames(path),
    createDirectory(path) {
      for (
        let directory = path;
        directory !== '';
        directory = getParentPath(directory)
      ) {
        directories.add(directory);
      }
    },
    readBytes: async path => getContent(path).slice(),
    readText: async path => new TextDecoder().decode(getContent(path)),
    writeFile(path, content) {
      deleteFile(path);
      addFile(path);
      writeBytes(
        path,
        0,
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content,
      );
    },
    openFile,
    moveFile(sourcePath, destinationPath) {
      addFile(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
      onFileChange?.(sourcePath);
    },
    async copyFile(sourcePath, destinationPath) {
      const content = getContent(sourcePath);
      addFile(destinationPath);
      writeBytes(destinationPath, 0, content);
    },
    deletePath(path) {
      (files.has(path) ? [path] : listFilePaths(path)).forEach(deleteFile);
      [...directories]
        .filter(directory => isWithin(directory, path))
        .forEach(directory => directories.delete(directory));
    },
    async yieldToEventLoop() {},
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    listFilePaths,
    getContent,
  };
}
