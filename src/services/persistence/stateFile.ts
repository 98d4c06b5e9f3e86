import * as z from 'zod';

import { STATE_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/adapters/fileSystem';
import { createId } from '@/utils/createId';
import { parseJson } from '@/utils/parseJson';

/**
 * A new top-level field of a slice gets its default, and a new optional field of a record needs
 * nothing. Any other change to a persisted shape needs the next version and a migration.
 */
const STATE_VERSION = 1;

const snapshotSchema = z.object({
  version: z.int(),
  sequenceNumber: z.int(),
  content: z.record(z.string(), z.unknown()),
});

type Snapshot = z.infer<typeof snapshotSchema>;

export type SliceState = Snapshot['content'];

export interface StateFile {
  /** Returns the newest complete content; undefined when there is none. */
  getContent(): SliceState | undefined;
  /** Throws when the write fails; the previous content then stays readable. */
  writeContent(content: SliceState): void;
}

/** Resolves to undefined for an absent or damaged file. */
async function readSnapshot(
  fileSystem: FileSystem,
  path: string,
): Promise<Snapshot | undefined> {
  if (!fileSystem.getFileSize(path)) {
    return undefined;
  }
  // On iOS, readText rejects a file that ends inside a character. TextDecoder accepts it, but is slow on Hermes.
  const text = await fileSystem
    .readText(path)
    .catch(async () =>
      new TextDecoder().decode(await fileSystem.readBytes(path)),
    );
  const snapshot = snapshotSchema.safeParse(parseJson(text)).data;
  if (snapshot && snapshot.version > STATE_VERSION) {
    throw new Error(
      `"${path}": expected version ${STATE_VERSION} or lower, found ${snapshot.version}`,
    );
  }
  return snapshot;
}

/**
 * Opens the stored state of one slice. Writes alternate between two slot files, so an interrupted
 * write damages only the older one. When neither is valid, both are renamed and kept.
 * Rejects on an I/O error or a newer version, so that such state is never overwritten.
 */
export async function openStateFile(
  fileSystem: FileSystem,
  sliceName: string,
  isContentValid: (content: SliceState) => boolean,
): Promise<StateFile> {
  fileSystem.createDirectory(STATE_DIRECTORY);
  const slotPaths = [0, 1].map(
    slotIndex => `${STATE_DIRECTORY}/${sliceName}-${slotIndex}.json`,
  );
  const snapshots = await Promise.all(
    slotPaths.map(path => readSnapshot(fileSystem, path)),
  );
  let newestSnapshot = snapshots
    .filter(snapshot => snapshot !== undefined)
    .filter(snapshot => isContentValid(snapshot.content))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .at(-1);

  if (!newestSnapshot) {
    slotPaths
      .filter(path => fileSystem.getFileSize(path))
      .forEach(path =>
        fileSystem.moveFile(path, `${path}.unreadable-${createId()}`),
      );
  }

  return {
    getContent: () => newestSnapshot?.content,
    writeContent(content) {
      const sequenceNumber = (newestSnapshot?.sequenceNumber ?? 0) + 1;
      const snapshot = { version: STATE_VERSION, sequenceNumber, content };
      fileSystem.writeFile(
        slotPaths[sequenceNumber % 2],
        JSON.stringify(snapshot),
      );
      newestSnapshot = snapshot;
    },
  };
}
