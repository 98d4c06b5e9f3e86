import { waitForDelay } from '@/utils/waitForDelay';

import { INITIAL_RETRY_STATE, planRetry } from './retryPolicy';

/**
 * The retries of one task. Each back-off ends a round of requests, and all requests that fail
 * in one round share one retry: a dropped link fails every connection at once.
 */
export interface RetryBudget {
  /** Returns the index of the round that a request sent now belongs to. */
  getRound(): number;
  /** Returns the back-off for a failed request that was sent in round; undefined when no retry is left. */
  spendRetry(round: number, retryAfterMs?: number): Promise<void> | undefined;
  /** Delays every new request of the task for delayMs. */
  deferRequests(delayMs: number): void;
  waitWhileDeferred(): Promise<void>;
}

/** signal ends the budget's timers. */
export function createRetryBudget(
  getHighestByteCount: () => number,
  signal: AbortSignal,
): RetryBudget {
  let state = INITIAL_RETRY_STATE;
  let backOffCount = 0;
  let currentRound = 0;
  let backOff = Promise.resolve();
  let deferral = Promise.resolve();

  return {
    getRound: () => currentRound,
    spendRetry(round, retryAfterMs) {
      if (round < backOffCount) {
        return backOff;
      }
      const highestByteCount = getHighestByteCount();
      const retry = planRetry(state, { highestByteCount, retryAfterMs });
      if (!retry) {
        return undefined;
      }
      state = retry.nextState;
      backOffCount += 1;
      backOff = waitForDelay(retry.delayMs, signal).then(() => {
        currentRound += 1;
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
