import { TEMP_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/adapters/fileSystem';

const DOWNLOADS_DIRECTORY = `${TEMP_DIRECTORY}/downloads`;

/** Returns the directory that holds every temporary file of a task. */
export function getTaskDirectory(taskId: string): string {
  return `${DOWNLOADS_DIRECTORY}/${taskId}`;
}

export async function deleteUnusedTaskDirectories(
  fileSystem: FileSystem,
  isUsed: (taskId: string) => boolean,
): Promise<void> {
  for (const taskId of await fileSystem.listNamesAsync(DOWNLOADS_DIRECTORY)) {
    if (!isUsed(taskId)) {
      fileSystem.deletePath(getTaskDirectory(taskId));
    }
  }
}
