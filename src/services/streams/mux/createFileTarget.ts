import { StreamTarget, type StreamTargetChunk } from 'mediabunny';

import type { FileHandle } from '@/types/adapters/fileSystem';

export interface FileTarget {
  target: StreamTarget;
  /** Throws the error of the first failed write, such as a full disk. */
  throwIfWriteFailed(): void;
}

/** Writes a muxer's output to handle, keeping write errors apart from the muxer's own. */
export function createFileTarget(handle: FileHandle): FileTarget {
  let writeError: unknown;
  const stream = new WritableStream<StreamTargetChunk>({
    write({ position, data }) {
      try {
        handle.writeBytes(position, data);
      } catch (error) {
        writeError ??= error;
      }
    },
  });
  return {
    target: new StreamTarget(stream),
    throwIfWriteFailed() {
      if (writeError) {
        throw writeError;
      }
    },
  };
}
