import { writeLockerConfig } from '@/services/locker/configStorage';
import {
  buildPinFields,
  buildRecoveryFields,
} from '@/services/locker/credentials';
import { writeInstallMarker } from '@/services/locker/installMarker';
import type { ServiceAdapters } from '@/types/adapters';
import type { Recovery } from '@/types/locker';

export const TEST_PIN = '1234';
export const WRONG_PIN = '0000';
export const TEST_RECOVERY: Recovery = {
  question: 'What is your secret word?',
  answer: 'Blue Heron',
};

export interface PinSeed {
  recovery?: Recovery;
  failedAttempts?: number;
}

/** Stores TEST_PIN as an earlier launch would have. Call it before the runtime starts. */
export async function seedPin(
  adapters: ServiceAdapters,
  { recovery, failedAttempts = 0 }: PinSeed = {},
): Promise<void> {
  const { cryptoProvider, fileSystem } = adapters;
  writeInstallMarker(fileSystem);
  await writeLockerConfig(adapters, {
    ...(await buildPinFields(cryptoProvider, TEST_PIN)),
    ...(recovery && (await buildRecoveryFields(cryptoProvider, recovery))),
    failedAttempts,
  });
}
