export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

/** The limit for a recovery question and for its answer, in UTF-16 code units. */
export const MAX_RECOVERY_TEXT_LENGTH = 100;

/** The time without input after which the Locker closes and an authorization ends. */
export const IDLE_TIMEOUT_MS = 60_000;
