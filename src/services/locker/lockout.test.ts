import fc from 'fast-check';

import {
  addFailedAttempt,
  getLockoutDurationMs,
  getRemainingAttemptCount,
  updateLockout,
} from './lockout';

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [9, 480_000],
  [10, 900_000],
  [5000, 900_000],
])(
  '%i failed attempts give a lockout of %i ms',
  (failedAttempts, expectedMs) => {
    expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
  },
);

test.each([
  [0, 5],
  [4, 1],
  [7, 1],
])(
  '%i failed attempts leave %i before the next lockout',
  (failedAttempts, expectedCount) => {
    expect(getRemainingAttemptCount(failedAttempts)).toBe(expectedCount);
  },
);

test('no sequence of reboots ends a lockout before its duration has elapsed', () => {
  const stepsArbitrary = fc.array(
    fc.record({ startsWithReboot: fc.boolean(), durationMs: fc.nat(20_000) }),
  );

  fc.assert(
    fc.property(fc.nat(60_000), stepsArbitrary, (startUptimeMs, steps) => {
      let config = addFailedAttempt({ failedAttempts: 4 }, startUptimeMs);
      let uptimeMs = startUptimeMs;
      let elapsedMs = 0;
      for (const { startsWithReboot, durationMs } of steps) {
        uptimeMs = (startsWithReboot ? 0 : uptimeMs) + durationMs;
        elapsedMs += durationMs;
        config = updateLockout(config, uptimeMs);
      }
      expect(config.lockoutUntil !== undefined || elapsedMs >= 30_000).toBe(
        true,
      );
    }),
    { seed: 7 },
  );
});
