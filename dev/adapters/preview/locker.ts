import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  CryptoProvider,
  LockerAdapters,
  SecureStore,
} from '@/types/adapters/locker';

const BITS_PER_BYTE = 8;

const secureStore: SecureStore = {
  readValue: async key => localStorage.getItem(key) ?? undefined,
  writeValue: async (key, value) => localStorage.setItem(key, value),
  deleteValue: async key => localStorage.removeItem(key),
};

const cryptoProvider: CryptoProvider = {
  getRandomBytes: async byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  async derivePbkdf2Sha256({ password, salt, iterationCount, keyLengthBytes }) {
    const passwordKey = await crypto.subtle.importKey(
      'raw',
      new TextEncoder().encode(password),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const derivedKey = await crypto.subtle.deriveBits(
      {
        name: 'PBKDF2',
        hash: 'SHA-256',
        salt: Uint8Array.from(salt),
        iterations: iterationCount,
      },
      passwordKey,
      keyLengthBytes * BITS_PER_BYTE,
    );
    return new Uint8Array(derivedKey);
  },
};

/** A page load counts as a reboot. A browser cannot block screenshots. */
export function createPreviewLockerAdapters(
  _device: DeviceAdapters,
): LockerAdapters {
  return {
    secureStore,
    cryptoProvider,
    uptimeClock: { getUptimeMs: async () => performance.now() },
    screenProtection: { setEnabled: async () => {} },
  };
}
