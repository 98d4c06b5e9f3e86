import { LOCKER_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/adapters/fileSystem';

import { type ConfigAdapters, deleteLockerConfig } from './configStorage';

const INSTALL_MARKER_PATH = 'install-marker';

/** The directory's .nomedia file does not count. */
function hasLockedFile(fileSystem: FileSystem): boolean {
  return fileSystem
    .listNames(LOCKER_DIRECTORY)
    .some(name => !name.startsWith('.'));
}

/** Records that the PIN belongs to this installation. Uninstalling deletes the marker. */
export function writeInstallMarker(fileSystem: FileSystem): void {
  fileSystem.writeFile(INSTALL_MARKER_PATH, '');
}

/** Deletes a PIN that the iOS keychain kept through an uninstall, unless a locked file exists. */
export async function clearPreviousInstallPin(
  adapters: ConfigAdapters & { fileSystem: FileSystem },
): Promise<void> {
  const { fileSystem } = adapters;
  if (fileSystem.getFileSize(INSTALL_MARKER_PATH) !== undefined) {
    return;
  }
  if (hasLockedFile(fileSystem)) {
    writeInstallMarker(fileSystem);
  } else {
    await deleteLockerConfig(adapters);
  }
}
