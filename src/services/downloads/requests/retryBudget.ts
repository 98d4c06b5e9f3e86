import { waitForDelay } from '@/utils/waitForDelay';

import { INITIAL_RETRY_STATE, planRetry } from './retryPolicy';

/** The retries of one task. Concurrent requests that fail together spend one retry between them. */
export interface RetryBudget {
  /** Returns the number of back-offs that have ended. */
  getRound(): number;
  /** Returns the back-off for a failed request that was sent in round; undefined when no retry is left. */
  spendRetry(round: number, retryAfterMs?: number): Promise<void> | undefined;
  /** Holds back every new request of the task for delayMs. */
  deferRequests(delayMs: number): void;
  waitWhileDeferred(): Promise<void>;
}

/** signal ends the budget's timers. */
export function createRetryBudget(
  getHighestByteCount: () => number,
  signal: AbortSignal,
): RetryBudget {
  let state = INITIAL_RETRY_STATE;
  let startedCount = 0;
  let endedCount = 0;
  let backOff = Promise.resolve();
  let deferral = Promise.resolve();

  return {
    getRound: () => endedCount,
    spendRetry(round, retryAfterMs) {
      if (round < startedCount) {
        return backOff;
      }
      const highestByteCount = getHighestByteCount();
      const retry = planRetry(state, { highestByteCount, retryAfterMs });
      if (!retry) {
        return undefined;
      }
      state = retry.nextState;
      startedCount += 1;
      backOff = waitForDelay(retry.delayMs, signal).then(() => {
        endedCount += 1;
      });
      return backOff;
    },
    deferRequests(delayMs) {
      // Each waiter watches its own signal.
      deferral = waitForDelay(delayMs, signal).catch(() => {});
    },
    waitWhileDeferred: () => deferral,
  };
}
