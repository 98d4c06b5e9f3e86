import type { FileSystem } from '@/types/adapters/fileSystem';
import type { ByteRange } from '@/types/http';
import { raceWithAbort } from '@/utils/abort';
import { createId } from '@/utils/createId';

import { appendByteRange } from '../appendByteRange';
import type { DownloadSession } from '../session';

const PART_NAME_PATTERN = /^(\d+)-\w+$/;
const VERIFIED_SUFFIX = '.verified';

interface Part extends ByteRange {
  path: string;
}

/**
 * The ranges of one file on disk. Each transfer writes a part named after its offset, and
 * parts are appended in order to the file at dataPath, then deleted. File names and sizes
 * alone say what is stored, so a kill at any point needs no journal.
 */
export interface PartStore {
  getStoredRanges(): ByteRange[];
  createPartPath(offset: number): string;
  /** Records that the transfer to path is receiving its range, and not a whole other body. */
  markVerified(path: string): void;
  /** Registers the file of a stopped transfer. Returns its length; 0 when it is unverified. */
  addPart(path: string, offset: number): number;
  /** Appends parts as they are added; resolves when the file at dataPath has sizeBytes. */
  assembleParts(session: DownloadSession, sizeBytes: number): Promise<void>;
}

export function openPartStore(
  fileSystem: FileSystem,
  directory: string,
  dataPath: string,
): PartStore {
  const parts = new Set<Part>();
  let notifyPartAdded = (): void => {};
  const getAssembledBytes = (): number => fileSystem.getFileSize(dataPath) ?? 0;

  function deletePart(path: string): void {
    fileSystem.deletePath(path);
    fileSystem.deletePath(path + VERIFIED_SUFFIX);
  }

  function addPart(path: string, offset: number): number {
    const isVerified =
      fileSystem.getFileSize(path + VERIFIED_SUFFIX) !== undefined;
    const length = isVerified ? (fileSystem.getFileSize(path) ?? 0) : 0;
    if (length > 0) {
      parts.add({ path, offset, length });
      notifyPartAdded();
    } else {
      deletePart(path);
    }
    return length;
  }

  async function appendPart(
    session: DownloadSession,
    part: Part,
  ): Promise<void> {
    const assembledBytes = getAssembledBytes();
    if (assembledBytes === 0) {
      fileSystem.deletePath(dataPath);
      fileSystem.moveFile(part.path, dataPath);
    } else {
      // An interrupted append has already copied the start of the part.
      const offset = assembledBytes - part.offset;
      const remainder = { offset, length: part.length - offset };
      await appendByteRange(session, part.path, remainder, dataPath);
    }
    parts.delete(part);
    deletePart(part.path);
  }

  for (const name of fileSystem.listNames(directory)) {
    const offset = PART_NAME_PATTERN.exec(name)?.[1];
    if (offset) {
      addPart(`${directory}/${name}`, Number(offset));
    }
  }

  return {
    getStoredRanges: () => [
      { offset: 0, length: getAssembledBytes() },
      ...parts,
    ],
    createPartPath: offset => `${directory}/${offset}-${createId()}`,
    markVerified: path => fileSystem.writeFile(path + VERIFIED_SUFFIX, ''),
    addPart,
    async assembleParts(session, sizeBytes) {
      while (getAssembledBytes() < sizeBytes) {
        const assembledBytes = getAssembledBytes();
        const part = [...parts].find(({ offset }) => offset <= assembledBytes);
        if (part) {
          await appendPart(session, part);
        } else {
          const addition = new Promise<void>(resolve => {
            notifyPartAdded = resolve;
          });
          await raceWithAbort(addition, session.signal);
        }
      }
    },
  };
}
