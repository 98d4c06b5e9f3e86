import { runInAbortScope } from '@/utils/abort';

const STALL_TIMEOUT_MS = 20_000;
const TICK_INTERVAL_MS = 1000;

/**
 * Runs operation with a signal that aborts after 20 s without a call of reportActivity,
 * and when operation settles. It counts ticks, so time spent suspended is not a stall.
 */
export function runWithStallTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (
    signal: AbortSignal,
    reportActivity: () => void,
  ) => Promise<Result>,
): Promise<Result> {
  return runInAbortScope(parentSignal, async controller => {
    let idleMs = 0;
    const timer = setInterval(() => {
      idleMs += TICK_INTERVAL_MS;
      if (idleMs >= STALL_TIMEOUT_MS) {
        controller.abort();
      }
    }, TICK_INTERVAL_MS);

    try {
      return await operation(controller.signal, () => {
        idleMs = 0;
      });
    } catch (error) {
      throw idleMs >= STALL_TIMEOUT_MS
        ? new Error(`no bytes received for ${STALL_TIMEOUT_MS} ms`)
        : error;
    } finally {
      clearInterval(timer);
    }
  });
}
