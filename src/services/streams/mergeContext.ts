import type { FileSystem } from '@/types/adapters/fileSystem';
import { throwIfAborted } from '@/utils/abort';

/** Leaves room for the longest uninterruptible step within a 50 ms budget. */
const TIME_SLICE_MS = 10;
/** Reading the clock is a native call, and this many packets take a small part of a time slice. */
const PACKETS_PER_CLOCK_READ = 16;

export interface MergeContext {
  fileSystem: FileSystem;
  signal: AbortSignal;
  /** Call once per packet, in loops where an await on every iteration would be slow on Hermes. */
  isYieldDue(): boolean;
  /** Lets the event loop run when the time slice is used up. Rejects once signal has aborted. */
  yieldIfDue(): Promise<void>;
}

export function createMergeContext(
  fileSystem: FileSystem,
  signal: AbortSignal,
): MergeContext {
  let sliceStartMs = performance.now();
  let packetCount = 0;
  const hasSliceElapsed = (): boolean =>
    performance.now() - sliceStartMs >= TIME_SLICE_MS;

  return {
    fileSystem,
    signal,
    isYieldDue: () =>
      ++packetCount % PACKETS_PER_CLOCK_READ === 0 && hasSliceElapsed(),
    async yieldIfDue() {
      if (hasSliceElapsed()) {
        await fileSystem.yieldToEventLoop();
        sliceStartMs = performance.now();
      }
      throwIfAborted(signal);
    },
  };
}
