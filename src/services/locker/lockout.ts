import type { LockerConfig } from '@/types/locker';

const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

/** Returns the lockout duration in ms for failedAttempts; 0 below 5 attempts. */
export function getLockoutDurationMs(failedAttempts: number): number {
  const doublingCount = failedAttempts - ATTEMPTS_BEFORE_LOCKOUT;
  return doublingCount < 0
    ? 0
    : Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
}

/** Returns the number of wrong attempts that start the next lockout. */
export function getRemainingAttemptCount(failedAttempts: number): number {
  return Math.max(ATTEMPTS_BEFORE_LOCKOUT - failedAttempts, 1);
}

function clearLockout(config: LockerConfig): LockerConfig {
  return {
    ...config,
    lockoutUntil: undefined,
    lockoutStartUptimeMs: undefined,
  };
}

/**
 * Ends an elapsed lockout, or recomputes lockoutUntil for the phone's current clock.
 * Only uptime counts as elapsed time, because anyone can set the clock.
 */
export function updateLockout(
  config: LockerConfig,
  uptimeMs: number,
): LockerConfig {
  if (config.lockoutStartUptimeMs === undefined) {
    return config;
  }
  const hasRebooted = uptimeMs < config.lockoutStartUptimeMs;
  const lockoutStartUptimeMs = hasRebooted ? 0 : config.lockoutStartUptimeMs;
  const elapsedMs = uptimeMs - lockoutStartUptimeMs;
  const remainingMs = getLockoutDurationMs(config.failedAttempts) - elapsedMs;
  if (remainingMs <= 0) {
    return clearLockout(config);
  }
  const lockoutUntil = new Date(
    Date.now() + Math.ceil(remainingMs),
  ).toISOString();
  return { ...config, lockoutStartUptimeMs, lockoutUntil };
}

/** Counts one wrong attempt, and starts the lockout for the new count. */
export function addFailedAttempt(
  config: LockerConfig,
  uptimeMs: number,
): LockerConfig {
  const failedAttempts = config.failedAttempts + 1;
  return updateLockout(
    { ...config, failedAttempts, lockoutStartUptimeMs: uptimeMs },
    uptimeMs,
  );
}

export function clearFailedAttempts(config: LockerConfig): LockerConfig {
  return clearLockout({ ...config, failedAttempts: 0 });
}
