import { getRandomBytesAsync } from 'expo-crypto';
import { pbkdf2 } from 'react-native-quick-crypto';

import type { CryptoProvider } from '@/types/adapters/locker';

export function createNativeCryptoProvider(): CryptoProvider {
  return {
    // The synchronous getRandomBytes falls back to Math.random in development builds.
    getRandomBytes: getRandomBytesAsync,
    derivePbkdf2Sha256: ({ password, salt, iterationCount, keyLengthBytes }) =>
      new Promise((resolve, reject) => {
        pbkdf2(
          password,
          salt,
          iterationCount,
          keyLengthBytes,
          'sha256',
          (error, derivedKey) =>
            derivedKey ? resolve(Uint8Array.from(derivedKey)) : reject(error),
        );
      }),
  };
}
