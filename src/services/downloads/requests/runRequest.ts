import {
  hasHttpStatus,
  HttpStatusError,
} from '@/services/http/HttpStatusError';
import { raceWithAbort } from '@/utils/abort';
import { waitForDelay } from '@/utils/waitForDelay';

import { RestartError } from '../errors';
import type { DownloadSession } from '../session';
import { toDownloadFailure } from '../toDownloadFailure';
import type { Connection } from './connectionPool';

const THROTTLE_STATUSES = [429, 503];
const THROTTLE_DELAY_MS = 250;
/** A longer Retry-After fails the task instead of occupying a slot of the queue. */
const MAX_RETRY_AFTER_MS = 120_000;

export function isThrottleError(error: unknown): boolean {
  return hasHttpStatus(error, THROTTLE_STATUSES);
}

/** Returns the wait before the next attempt, or undefined when error ends the request. */
function startBackOff(
  session: DownloadSession,
  error: unknown,
  connection: Connection,
  round: number,
): Promise<void> | undefined {
  const { adapters, retryBudget, signal } = session;
  const { freeBytes } = adapters.fileSystem.getDiskSpace();
  const { errorCode } = toDownloadFailure(error, freeBytes);
  const retryAfterMs =
    error instanceof HttpStatusError ? error.retryAfterMs : undefined;
  if (
    signal.aborted ||
    error instanceof RestartError ||
    errorCode === 'no_space' ||
    errorCode === 'unsupported' ||
    (retryAfterMs ?? 0) > MAX_RETRY_AFTER_MS
  ) {
    return undefined;
  }
  if (errorCode === 'network') {
    session.onConnectionError();
  }
  if (retryAfterMs) {
    retryBudget.deferRequests(retryAfterMs);
  }
  return isThrottleError(error) && connection.reduceHostLimit()
    ? waitForDelay(THROTTLE_DELAY_MS, signal)
    : retryBudget.spendRetry(round, retryAfterMs);
}

/** Runs attemptRequest on one connection to the host of url, again after each failure that may be retried. */
export async function runRequest<Result>(
  session: DownloadSession,
  url: string,
  attemptRequest: (previousError: unknown) => Promise<Result>,
): Promise<Result> {
  const { connectionPool, retryBudget, signal } = session;
  let previousError: unknown;
  while (true) {
    const connection = await connectionPool.acquireConnection(url, signal);
    const round = retryBudget.getRound();
    let backOff: Promise<void> | undefined;
    try {
      await raceWithAbort(retryBudget.waitWhileDeferred(), signal);
      return await attemptRequest(previousError);
    } catch (error) {
      previousError = error;
      backOff = startBackOff(session, error, connection, round);
    } finally {
      connection.release();
    }
    if (!backOff) {
      throw previousError;
    }
    await raceWithAbort(backOff, signal);
  }
}
