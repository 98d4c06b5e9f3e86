import { TEMP_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaFile } from '@/types/library';

import { splitExtension } from './mediaPaths';

/** Holds each copy as <mediaFileId>/<creation time in ms>/<display name>.<extension>. */
export const SHARE_DIRECTORY = `${TEMP_DIRECTORY}/share`;

/** How long a receiving app has to open a copy. An open file outlives its deletion. */
export const SHARE_COPY_LIFETIME_MS = 15 * 60_000;

const MAX_FILE_NAME_BYTES = 255;

/** Reserved on FAT and NTFS, where the recipient may store the file, or rejected by java.net.URI. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|^[\]]/g;
const REPLACEMENTS: Record<string, string> = {
  '[': '(',
  ']': ')',
  '"': "'",
  '|': '-',
};

function getDecomposedByteLength(text: string): number {
  // iOS decomposes accents in file names, which lengthens them.
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

/** Returns the display name and extension as a file name that is not hidden and fits 255 bytes. */
export function buildShareFileName({
  name,
  path,
}: Pick<MediaFile, 'name' | 'path'>): string {
  const suffix = `.${splitExtension(path).extension}`;
  const stem = name.toLowerCase().endsWith(suffix)
    ? name.slice(0, -suffix.length)
    : name;
  const codePoints = Array.from(
    stem
      .replace(RESERVED_CHARACTERS, character => REPLACEMENTS[character] ?? '_')
      .replace(/^\./, '_') || '_',
  );
  while (
    getDecomposedByteLength(codePoints.join('') + suffix) > MAX_FILE_NAME_BYTES
  ) {
    codePoints.pop();
  }
  return codePoints.join('') + suffix;
}

/** Copies the media under its display name, and returns the copy's path. */
export async function createShareCopy(
  fileSystem: FileSystem,
  mediaFile: MediaFile,
): Promise<string> {
  const directory = `${SHARE_DIRECTORY}/${mediaFile.id}/${Date.now()}`;
  const copyPath = `${directory}/${buildShareFileName(mediaFile)}`;
  fileSystem.createDirectory(directory);
  await fileSystem.copyFile(mediaFile.path, copyPath);
  return copyPath;
}

export function deleteShareCopies(
  fileSystem: FileSystem,
  mediaFileId: string,
): void {
  fileSystem.deletePath(`${SHARE_DIRECTORY}/${mediaFileId}`);
}

/** Deletes the copies of each file that was last shared over SHARE_COPY_LIFETIME_MS ago. */
export function deleteExpiredShareCopies(fileSystem: FileSystem): void {
  for (const id of fileSystem.listNames(SHARE_DIRECTORY)) {
    const isExpired = fileSystem
      .listNames(`${SHARE_DIRECTORY}/${id}`)
      .every(name => Date.now() - Number(name) > SHARE_COPY_LIFETIME_MS);
    if (isExpired) {
      deleteShareCopies(fileSystem, id);
    }
  }
}
