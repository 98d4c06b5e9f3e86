import type { FileHandle, FileSystem } from '@/types/adapters/fileSystem';

/** Positional access to a local or remote file. */
export interface ByteReader {
  sizeBytes: number;
  /** Returns exactly length bytes; the range is always within sizeBytes. */
  readBytes(offset: number, length: number): Uint8Array | Promise<Uint8Array>;
  /** True when each read is a request, so that the file must not be scanned. */
  isRemote?: boolean;
}

/** Calls operation with a reader of the file at path, and closes the file afterwards. */
export async function withFileReader<Result>(
  fileSystem: FileSystem,
  path: string,
  operation: (reader: ByteReader) => Promise<Result>,
): Promise<Result> {
  const handle = fileSystem.openFile(path, 'read');
  try {
    return await operation({
      sizeBytes: fileSystem.getFileSize(path) ?? 0,
      readBytes: handle.readBytes,
    });
  } finally {
    handle.close();
  }
}

export function createMemoryReader(
  bytes: Uint8Array,
): Pick<FileHandle, 'readBytes'> & { sizeBytes: number } {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
