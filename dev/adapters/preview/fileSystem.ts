import { createStore, entries, promisifyRequest } from 'idb-keyval';

import {
  createMemoryFileSystem,
  getParentPath,
  type MemoryFileSystem,
} from '../memory/fileSystem';

/** The query parameter scanDelayMs slows the scan at launch, which shows the Library's loading state. */
const SCAN_DELAY_MS = Number(
  new URLSearchParams(location.search).get('scanDelayMs'),
);

const database = createStore('reelkeep-preview', 'files');

/** Loads an in-memory file system that mirrors its files to IndexedDB, so they survive a reload. */
export async function loadPreviewFileSystem(): Promise<MemoryFileSystem> {
  const changedPaths = new Set<string>();
  const objectUrlsByPath = new Map<string, string>();

  const fileSystem = createMemoryFileSystem(path => {
    objectUrlsByPath.delete(path);
    if (changedPaths.size === 0) {
      setTimeout(saveChangedFiles);
    }
    changedPaths.add(path);
  });

  function saveChangedFiles(): Promise<void> {
    return database('readwrite', objectStore => {
      for (const path of changedPaths) {
        if (fileSystem.getFileSize(path) === undefined) {
          objectStore.delete(path);
        } else {
          objectStore.put(fileSystem.getContent(path).slice(), path);
        }
      }
      changedPaths.clear();
      return promisifyRequest(objectStore.transaction);
    });
  }

  function getUri(path: string): string {
    if (fileSystem.getFileSize(path) === undefined) {
      return 'data:,';
    }
    const objectUrl =
      objectUrlsByPath.get(path) ??
      URL.createObjectURL(new Blob([fileSystem.getContent(path)]));
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  async function listNamesAsync(path: string): Promise<string[]> {
    await new Promise(resolve => setTimeout(resolve, SCAN_DELAY_MS));
    return fileSystem.listNamesAsync(path);
  }

  for (const [path, content] of await entries<string, Uint8Array>(database)) {
    fileSystem.createDirectory(getParentPath(path));
    fileSystem.writeFile(path, content);
  }
  changedPaths.clear();

  return { ...fileSystem, getUri, listNamesAsync };
}
