import {
  MAX_PIN_LENGTH,
  MAX_RECOVERY_TEXT_LENGTH,
  MIN_PIN_LENGTH,
} from '@/constants/locker';
import type { CryptoProvider } from '@/types/adapters/locker';
import type { Credential, LockerConfig, Recovery } from '@/types/locker';

import { createSalt, hashSecret } from './hashSecret';
import { getRecoveryErrors, normalizeAnswer } from './recovery';

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

type PinFields = Pick<LockerConfig, 'pinHash' | 'salt' | 'pinLength'>;

type RecoveryFields = Pick<
  LockerConfig,
  'recoveryQuestion' | 'recoveryAnswerHash' | 'recoverySalt'
>;

/** Hashes pin with a new salt. */
export async function buildPinFields(
  cryptoProvider: CryptoProvider,
  pin: string,
): Promise<PinFields> {
  if (!PIN_PATTERN.test(pin)) {
    throw new Error(
      `pin: expected ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
    );
  }
  const salt = await createSalt(cryptoProvider);
  const pinHash = await hashSecret(cryptoProvider, pin, salt);
  return { pinHash, salt, pinLength: pin.length };
}

/** Hashes the answer with its own salt, so that it survives a change of PIN. */
export async function buildRecoveryFields(
  cryptoProvider: CryptoProvider,
  recovery: Recovery,
): Promise<RecoveryFields> {
  if (getRecoveryErrors(recovery)) {
    throw new Error(
      `recovery: expected 1 to ${MAX_RECOVERY_TEXT_LENGTH} characters in question and answer`,
    );
  }
  const recoverySalt = await createSalt(cryptoProvider);
  const answer = normalizeAnswer(recovery.answer);
  return {
    recoveryQuestion: recovery.question.trim(),
    recoveryAnswerHash: await hashSecret(cryptoProvider, answer, recoverySalt),
    recoverySalt,
  };
}

/** No answer is correct when config has no recovery question. */
export async function isCredentialCorrect(
  cryptoProvider: CryptoProvider,
  { pinHash, salt, recoveryAnswerHash, recoverySalt }: LockerConfig,
  { kind, value }: Credential,
): Promise<boolean> {
  if (kind === 'pin') {
    return pinHash === (await hashSecret(cryptoProvider, value, salt));
  }
  return (
    recoverySalt !== undefined &&
    recoveryAnswerHash ===
      (await hashSecret(cryptoProvider, normalizeAnswer(value), recoverySalt))
  );
}
