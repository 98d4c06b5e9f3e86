import type { FileSystem } from '@/types/adapters/fileSystem';
import type { ByteRange } from '@/types/http';

export function readByteRange(
  fileSystem: FileSystem,
  path: string,
  { offset, length }: ByteRange,
): Uint8Array {
  const file = fileSystem.openFile(path, 'read');
  try {
    return file.readBytes(offset, length);
  } finally {
    file.close();
  }
}
