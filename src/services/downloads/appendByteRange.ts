import type { ByteRange } from '@/types/http';
import { throwIfAborted } from '@/utils/abort';

import type { DownloadSession } from './session';

const COPY_CHUNK_BYTES = 1024 * 1024;

/** Appends byteRange of sourcePath to destinationPath, yielding to the event loop between chunks. */
export async function appendByteRange(
  { adapters: { fileSystem }, signal }: DownloadSession,
  sourcePath: string,
  { offset, length }: ByteRange,
  destinationPath: string,
): Promise<void> {
  const destinationOffset = fileSystem.getFileSize(destinationPath) ?? 0;
  const source = fileSystem.openFile(sourcePath, 'read');
  const destination = fileSystem.openFile(destinationPath, 'write');
  try {
    for (let position = 0; position < length; position += COPY_CHUNK_BYTES) {
      const chunkLength = Math.min(COPY_CHUNK_BYTES, length - position);
      const bytes = source.readBytes(offset + position, chunkLength);
      if (bytes.length < chunkLength) {
        throw new Error(
          `"${sourcePath}" ends before offset ${offset + length}`,
        );
      }
      destination.writeBytes(destinationOffset + position, bytes);
      await fileSystem.yieldToEventLoop();
      throwIfAborted(signal);
    }
  } finally {
    source.close();
    destination.close();
  }
}
