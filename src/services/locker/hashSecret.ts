import { fromHex, toHex } from '@exodus/bytes/hex.js';

import type { CryptoProvider } from '@/types/adapters/locker';

const ITERATION_COUNT = 100_000;
const KEY_LENGTH_BYTES = 32;
const SALT_LENGTH_BYTES = 16;

/** Returns a random salt as hex. */
export async function createSalt(
  cryptoProvider: CryptoProvider,
): Promise<string> {
  return toHex(await cryptoProvider.getRandomBytes(SALT_LENGTH_BYTES));
}

/** Returns the PBKDF2-SHA256 hash of secret as hex; salt is hex too. */
export async function hashSecret(
  cryptoProvider: CryptoProvider,
  secret: string,
  salt: string,
  iterationCount: number = ITERATION_COUNT,
): Promise<string> {
  const derivedKey = await cryptoProvider.derivePbkdf2Sha256({
    password: secret,
    salt: fromHex(salt),
    iterationCount,
    keyLengthBytes: KEY_LENGTH_BYTES,
  });
  return toHex(derivedKey);
}
