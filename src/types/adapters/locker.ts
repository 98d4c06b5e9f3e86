/** The iOS keychain, or values encrypted with an Android Keystore key. */
export interface SecureStore {
  /** Resolves to undefined when key is absent, and rejects when the store cannot be read. */
  readValue(key: string): Promise<string | undefined>;
  /** Creates or replaces the value atomically. */
  writeValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export interface Pbkdf2Parameters {
  /** Encoded as UTF-8. */
  password: string;
  salt: Uint8Array;
  iterationCount: number;
  keyLengthBytes: number;
}

export interface CryptoProvider {
  /** Returns cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  derivePbkdf2Sha256(parameters: Pbkdf2Parameters): Promise<Uint8Array>;
}

export interface UptimeClock {
  /** Returns the ms since boot, deep sleep included. Setting the phone's clock does not affect it. */
  getUptimeMs(): Promise<number>;
}

/** Excludes the app's content from screenshots, recordings and the app switcher. */
export interface ScreenProtection {
  /** Idempotent. Rejects while the app has no window. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface LockerAdapters {
  secureStore: SecureStore;
  cryptoProvider: CryptoProvider;
  uptimeClock: UptimeClock;
  screenProtection: ScreenProtection;
}
