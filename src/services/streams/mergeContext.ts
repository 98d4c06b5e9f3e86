import type { FileSystem } from '@/types/adapters/fileSystem';
import { throwIfAborted } from '@/utils/abort';

/** Leaves room for the longest uninterruptible step within a 50 ms budget. */
const TIME_SLICE_MS = 10;

export interface MergeContext {
  fileSystem: FileSystem;
  signal: AbortSignal;
  /** For per-packet loops, where an await on every iteration would be slow on Hermes. */
  isYieldDue(): boolean;
  /** Lets the event loop run when the time slice is used up. Rejects once signal has aborted. */
  yieldIfDue(): Promise<void>;
}

export function createMergeContext(
  fileSystem: FileSystem,
  signal: AbortSignal,
): MergeContext {
  let sliceStartMs = performance.now();
  const isYieldDue = (): boolean =>
    performance.now() - sliceStartMs >= TIME_SLICE_MS;

  return {
    fileSystem,
    signal,
    isYieldDue,
    async yieldIfDue() {
      if (isYieldDue()) {
        await fileSystem.yieldToEventLoop();
        sliceStartMs = performance.now();
      }
      throwIfAborted(signal);
    },
  };
}
