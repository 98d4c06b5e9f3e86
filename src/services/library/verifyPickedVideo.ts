import type { FileSystem } from '@/types/adapters/fileSystem';
import type { PickedVideo } from '@/types/adapters/library';

import { readFileMediaInfo } from '../media/readFileMediaInfo';
import { splitExtension } from './mediaPaths';

/** Resolves to the extension of the copy's container. Rejects unless the copy is complete media. */
export async function verifyPickedVideo(
  fileSystem: FileSystem,
  { path, info, original }: PickedVideo,
): Promise<string> {
  const sizeBytes = fileSystem.getFileSize(path);
  const expectedSizeBytes = original.sizeBytes || sizeBytes;
  if (sizeBytes !== expectedSizeBytes) {
    throw new Error(
      `"${path}": expected ${expectedSizeBytes} bytes, copied ${sizeBytes}`,
    );
  }
  const details = await readFileMediaInfo(fileSystem, path);
  // A duration shows that the system could read a container that the app does not know.
  if (!details && !info.durationMs) {
    throw new Error(`"${path}": expected a media container`);
  }
  // Android names every copy ".mp4".
  return details?.extension ?? splitExtension(path).extension;
}
