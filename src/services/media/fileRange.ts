import type { FileSystem } from '@/types/adapters/fileSystem';
import type { ByteRange } from '@/types/http';

export interface FileRange extends ByteRange {
  path: string;
}

export function readFileRange(
  fileSystem: FileSystem,
  { path, offset, length }: FileRange,
): Uint8Array {
  const handle = fileSystem.openFile(path, 'read');
  try {
    return handle.readBytes(offset, length);
  } finally {
    handle.close();
  }
}
