const RETRY_DELAYS_MS = [1000, 2000, 4000];

interface RetryState {
  retryCount: number;
  /** The task's highest byte count at its last failure. */
  highestByteCount: number;
}

interface FailedAttempt {
  highestByteCount: number;
  retryAfterMs?: number;
}

export const INITIAL_RETRY_STATE: RetryState = {
  retryCount: 0,
  highestByteCount: 0,
};

/** Returns the delay before the next attempt and the state after it; undefined after 3 retries. */
export function planRetry(
  state: RetryState,
  { highestByteCount, retryAfterMs }: FailedAttempt,
): { delayMs: number; nextState: RetryState } | undefined {
  const retryCount =
    highestByteCount > state.highestByteCount ? 0 : state.retryCount;
  if (retryCount === RETRY_DELAYS_MS.length) {
    return undefined;
  }
  return {
    delayMs: retryAfterMs ?? RETRY_DELAYS_MS[retryCount],
    nextState: { retryCount: retryCount + 1, highestByteCount },
  };
}
