import * as z from 'zod';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/constants/locker';
import type { LockerAdapters } from '@/types/adapters/locker';
import type { LockerConfig } from '@/types/locker';

import { updateLockout } from './lockout';

const CONFIG_KEY = 'lockerConfig';

/** A change to the fields or to the hash parameters needs the next version and a migration. */
const FORMAT_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  config: z.object({
    pinHash: z.hex(),
    salt: z.hex(),
    pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
    failedAttempts: z.int().nonnegative(),
    lockoutUntil: z.string().optional(),
    lockoutStartUptimeMs: z.number().optional(),
    recoveryQuestion: z.string().optional(),
    recoveryAnswerHash: z.hex().optional(),
    recoverySalt: z.hex().optional(),
  }),
});

export type ConfigAdapters = Pick<
  LockerAdapters,
  'secureStore' | 'uptimeClock'
>;

/** Stores config as one value, so that a kill cannot separate a hash from its salt. */
export function writeLockerConfig(
  { secureStore }: ConfigAdapters,
  config: LockerConfig,
): Promise<void> {
  const record = { version: FORMAT_VERSION, config };
  return secureStore.writeValue(CONFIG_KEY, JSON.stringify(record));
}

/**
 * Returns the config with its lockout brought up to date, or undefined when no PIN is set.
 * Rejects when the store or the record is unreadable.
 */
export async function loadLockerConfig(
  adapters: ConfigAdapters,
): Promise<LockerConfig | undefined> {
  const recordText = await adapters.secureStore.readValue(CONFIG_KEY);
  if (recordText === undefined) {
    return undefined;
  }
  const storedConfig = recordSchema.parse(JSON.parse(recordText)).config;
  const uptimeMs = await adapters.uptimeClock.getUptimeMs();
  const config = updateLockout(storedConfig, uptimeMs);
  // Otherwise the next reboot would restart a lockout that has ended.
  if (config.lockoutStartUptimeMs !== storedConfig.lockoutStartUptimeMs) {
    await writeLockerConfig(adapters, config);
  }
  return config;
}

/** Like loadLockerConfig, but also rejects when no PIN is set. */
export async function requireLockerConfig(
  adapters: ConfigAdapters,
): Promise<LockerConfig> {
  const config = await loadLockerConfig(adapters);
  if (!config) {
    throw new Error(`secure store: expected a value for ${CONFIG_KEY}`);
  }
  return config;
}

export async function deleteLockerConfig({
  secureStore,
}: ConfigAdapters): Promise<void> {
  await secureStore.deleteValue(CONFIG_KEY);
  // iOS does not report a failed deletion.
  if ((await secureStore.readValue(CONFIG_KEY)) !== undefined) {
    throw new Error(`secure store: ${CONFIG_KEY} remains after its deletion`);
  }
}
