import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaEntry } from '@/types/library';

import { getJournalPath, type MediaLocation } from './mediaPaths';

/** Saves the records of a new file beside it, so that they survive a kill before the state is written. */
export function writeJournal(fileSystem: FileSystem, entry: MediaEntry): void {
  fileSystem.writeFile(getJournalPath(entry.mediaFile), JSON.stringify(entry));
}

/** Resolves to undefined when the journal is absent or incomplete. */
export async function readJournal(
  fileSystem: FileSystem,
  location: MediaLocation,
): Promise<MediaEntry | undefined> {
  try {
    return JSON.parse(await fileSystem.readText(getJournalPath(location)));
  } catch {
    return undefined;
  }
}
