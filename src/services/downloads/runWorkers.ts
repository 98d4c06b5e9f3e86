import { runInAbortScope } from '@/utils/abort';

import type { DownloadSession } from './session';

/** Resolves to true when it knows that the work of all workers is complete. */
export type Worker = (session: DownloadSession) => Promise<boolean>;

/**
 * Runs workers concurrently. The first that rejects or reports completion aborts the others.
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

    async function runWorker(worker: Worker): Promise<void> {
      try {
        if (await worker(workerSession)) {
          isComplete = true;
          controller.abort();
        }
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
