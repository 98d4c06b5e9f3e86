import type { FileSystem } from '@/types/adapters/fileSystem';

const FREE_SPACE_MARGIN_BYTES = 100_000_000;

/** Returns the bytes to free before requiredBytes fit with a 100 MB margin; 0 when they fit. */
export function getSpaceShortfall(
  fileSystem: Pick<FileSystem, 'getDiskSpace'>,
  requiredBytes: number,
): number {
  const { freeBytes } = fileSystem.getDiskSpace();
  return Math.max(0, requiredBytes + FREE_SPACE_MARGIN_BYTES - freeBytes);
}
