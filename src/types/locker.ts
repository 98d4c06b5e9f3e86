/** The record in the secure store. Hashes and salts are hex strings. */
export interface LockerConfig {
  pinHash: string;
  salt: string;
  /** 4 to 6. */
  pinLength: number;
  /** Wrong PINs and wrong recovery answers since the last correct one. */
  failedAttempts: number;
  /** ISO 8601, by the phone's current clock. Present only during a lockout. */
  lockoutUntil?: string;
  /** The device uptime when the lockout began. Present only during a lockout. */
  lockoutStartUptimeMs?: number;
  recoveryQuestion?: string;
  recoveryAnswerHash?: string;
  recoverySalt?: string;
}

/** The fields of LockerConfig that screens may read. */
export type LockerSummary = Pick<
  LockerConfig,
  'pinLength' | 'failedAttempts' | 'lockoutUntil' | 'recoveryQuestion'
>;

export type LockerStatus = 'loading' | 'unreadable' | 'no_pin' | 'has_pin';

export type PinOperation =
  'createPin' | 'changePin' | 'changeRecovery' | 'removePin';

export interface Recovery {
  question: string;
  answer: string;
}

export interface Credential {
  kind: 'pin' | 'recoveryAnswer';
  value: string;
}

/** "locked_out" means that the credential was neither counted nor compared. */
export type AttemptResult = 'correct' | 'wrong' | 'locked_out';

/** The state and handlers of a prompt for the PIN or the recovery answer. */
export interface CredentialInput {
  value: string;
  onChange: (value: string) => void;
  onSubmit: (value: string) => void;
  isVerifying: boolean;
  /** The outcome of the last attempt, until the next edit. */
  errorMessage?: string;
  /** The remaining attempts, once one has failed. */
  attemptsMessage?: string;
  lockoutUntil?: string;
}
