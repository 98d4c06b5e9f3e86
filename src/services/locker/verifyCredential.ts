import type { LockerAdapters } from '@/types/adapters/locker';
import type { AttemptResult, Credential } from '@/types/locker';

import {
  type ConfigAdapters,
  requireLockerConfig,
  writeLockerConfig,
} from './configStorage';
import { isCredentialCorrect } from './credentials';
import { addFailedAttempt, clearFailedAttempts } from './lockout';

/** Counts one attempt and compares credential with its hash. Calls must not overlap. */
export async function verifyCredential(
  adapters: ConfigAdapters & Pick<LockerAdapters, 'cryptoProvider'>,
  credential: Credential,
): Promise<AttemptResult> {
  const config = await requireLockerConfig(adapters);
  if (config.lockoutUntil !== undefined) {
    return 'locked_out';
  }

  // Stored as wrong first, so that killing the app during the comparison gains no attempt.
  const uptimeMs = await adapters.uptimeClock.getUptimeMs();
  await writeLockerConfig(adapters, addFailedAttempt(config, uptimeMs));
  if (
    !(await isCredentialCorrect(adapters.cryptoProvider, config, credential))
  ) {
    return 'wrong';
  }

  await writeLockerConfig(adapters, clearFailedAttempts(config));
  return 'correct';
}
