import { runInAbortScope } from '@/utils/abort';

import type { DownloadSession } from './session';

/** A worker calls completeAll when no work remains for any worker, which ends the idle ones. */
export type Worker = (
  session: DownloadSession,
  completeAll: () => void,
) => Promise<void>;

/**
 * Runs workers concurrently. The first that rejects aborts the others.
 * Settles only after all have stopped, so that none writes a file afterwards.
 */
export function runWorkers(
  session: DownloadSession,
  workers: Worker[],
): Promise<void> {
  return runInAbortScope(session.signal, async controller => {
    const workerSession = { ...session, signal: controller.signal };
    const errors: unknown[] = [];
    let isComplete = false;

    function completeAll(): void {
      isComplete = true;
      controller.abort();
    }

    async function runWorker(worker: Worker): Promise<void> {
      try {
        await worker(workerSession, completeAll);
      } catch (error) {
        errors.push(error);
        controller.abort();
      }
    }

    await Promise.all(workers.map(runWorker));
    if (!isComplete && errors.length > 0) {
      throw errors[0];
    }
  });
}
