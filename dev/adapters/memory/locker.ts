import { pbkdf2Sync, randomBytes } from 'node:crypto';

import type {
  CryptoProvider,
  LockerAdapters,
  ScreenProtection,
  SecureStore,
  UptimeClock,
} from '@/types/adapters/locker';

const INITIAL_UPTIME_MS = 3_600_000;

interface MemorySecureStore extends SecureStore {
  values: Map<string, string>;
  isReadable: boolean;
  isWritable: boolean;
}

interface MemoryUptimeClock extends UptimeClock {
  /** A value below the current uptime models a reboot. */
  setUptimeMs(uptimeMs: number): void;
}

interface MemoryLockerAdapters extends LockerAdapters {
  secureStore: MemorySecureStore;
  uptimeClock: MemoryUptimeClock;
  screenProtection: ScreenProtection & { isEnabled: boolean };
}

function createMemorySecureStore(): MemorySecureStore {
  return {
    values: new Map(),
    isReadable: true,
    isWritable: true,
    async readValue(key) {
      if (!this.isReadable) {
        throw new Error(`secure store: cannot read ${key}`);
      }
      return this.values.get(key);
    },
    async writeValue(key, value) {
      if (!this.isWritable) {
        throw new Error(`secure store: cannot write ${key}`);
      }
      this.values.set(key, value);
    },
    async deleteValue(key) {
      // iOS does not report a failed deletion.
      if (this.isWritable) {
        this.values.delete(key);
      }
    },
  };
}

function createNodeCryptoProvider(): CryptoProvider {
  return {
    getRandomBytes: async byteCount => Uint8Array.from(randomBytes(byteCount)),
    derivePbkdf2Sha256: async ({
      password,
      salt,
      iterationCount,
      keyLengthBytes,
    }) =>
      Uint8Array.from(
        pbkdf2Sync(password, salt, iterationCount, keyLengthBytes, 'sha256'),
      ),
  };
}

function createMemoryUptimeClock(): MemoryUptimeClock {
  let offsetMs = INITIAL_UPTIME_MS;
  return {
    getUptimeMs: async () => offsetMs + performance.now(),
    setUptimeMs(uptimeMs) {
      offsetMs = uptimeMs - performance.now();
    },
  };
}

export function createMemoryLockerAdapters(): MemoryLockerAdapters {
  return {
    secureStore: createMemorySecureStore(),
    cryptoProvider: createNodeCryptoProvider(),
    uptimeClock: createMemoryUptimeClock(),
    screenProtection: {
      isEnabled: false,
      async setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
  };
}
