import { STATE_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/adapters/fileSystem';
import { createId } from '@/utils/createId';

interface Snapshot {
  sequenceNumber: number;
  content: string;
}

export interface StateFile {
  /** The newest complete content at the time of opening; undefined when there is none. */
  initialContent: string | undefined;
  /** Throws when the write fails; the previous content then stays readable. */
  writeContent(content: string): void;
}

function getSlotPath(sequenceNumber: number): string {
  return `${STATE_DIRECTORY}/slot-${sequenceNumber % 2}.json`;
}

function parseSnapshot(bytes: Uint8Array): Snapshot | undefined {
  try {
    const { sequenceNumber, content } = JSON.parse(
      new TextDecoder().decode(bytes),
    );
    return Number.isInteger(sequenceNumber) && typeof content === 'string'
      ? { sequenceNumber, content }
      : undefined;
  } catch {
    return undefined;
  }
}

async function readSlot(
  fileSystem: FileSystem,
  path: string,
): Promise<Snapshot | undefined> {
  return fileSystem.getFileSize(path)
    ? parseSnapshot(await fileSystem.readBytes(path))
    : undefined;
}

/**
 * Opens the persisted state. Writes alternate between two slot files, so an interrupted
 * write damages only the older one. When neither parses, both are renamed and kept.
 * Rejects on an I/O error, so that state which is only unavailable is never overwritten.
 */
export async function openStateFile(
  fileSystem: FileSystem,
): Promise<StateFile> {
  fileSystem.createDirectory(STATE_DIRECTORY);
  const slotPaths = [getSlotPath(0), getSlotPath(1)];
  const snapshots = await Promise.all(
    slotPaths.map(path => readSlot(fileSystem, path)),
  );
  const newestSnapshot = snapshots
    .filter(snapshot => snapshot !== undefined)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .at(-1);

  if (!newestSnapshot) {
    for (const path of slotPaths.filter(slotPath =>
      fileSystem.getFileSize(slotPath),
    )) {
      fileSystem.moveFile(path, `${path}.unreadable-${createId()}`);
    }
  }

  let sequenceNumber = newestSnapshot?.sequenceNumber ?? 0;
  return {
    initialContent: newestSnapshot?.content,
    writeContent(content) {
      const snapshot: Snapshot = {
        sequenceNumber: sequenceNumber + 1,
        content,
      };
      fileSystem.writeFile(
        getSlotPath(snapshot.sequenceNumber),
        JSON.stringify(snapshot),
      );
      sequenceNumber = snapshot.sequenceNumber;
    },
  };
}
