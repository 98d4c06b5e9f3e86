export interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

/** Synchronous positional access to one open file. */
export interface FileHandle {
  /** Returns fewer than length bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  writeBytes(offset: number, bytes: Uint8Array): void;
  close(): void;
}

/**
 * The app's private storage. Paths are relative to its root and use "/".
 * No method creates a missing parent directory, apart from createDirectory.
 */
export interface FileSystem {
  /** Returns the URI that players, images and native modules accept for path. */
  getUri(path: string): string;
  /** Returns the size in bytes, or undefined when no file is at path. */
  getFileSize(path: string): number | undefined;
  /** Resolves to the bytes of all the app's files, its cache included, without blocking JavaScript. */
  measureUsedBytes(): Promise<number>;
  getDiskSpace(): DiskSpace;
  /** Returns the names of the direct children of path; none when it is absent. It visits every descendant. */
  listNames(path: string): string[];
  /** Resolves to the same names, without visiting descendants or blocking JavaScript. */
  listNamesAsync(path: string): Promise<string[]>;
  /** Creates path and its parents; does nothing when it exists. */
  createDirectory(path: string): void;
  readBytes(path: string): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(path: string): Promise<string>;
  /** Creates or replaces the file. Not atomic. */
  writeFile(path: string, content: string | Uint8Array): void;
  /** Mode "write" creates a missing file, keeps existing bytes and can also read. */
  openFile(path: string, mode: 'read' | 'write'): FileHandle;
  /** Renames a file atomically. Throws when destinationPath exists. */
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Rejects when destinationPath exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content; does nothing when path is absent. */
  deletePath(path: string): void;
  /** Resolves after one native round trip, which also completes while timers are stopped. */
  yieldToEventLoop(): Promise<void>;
}
