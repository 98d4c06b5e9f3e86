const RANDOM_DIGIT_COUNT = 10;

/** Returns a unique id of lowercase letters and digits, safe as a file name. Not a secret. */
export function createId(): string {
  const randomValue = Math.floor(Math.random() * 36 ** RANDOM_DIGIT_COUNT);
  return (
    Date.now().toString(36) +
    randomValue.toString(36).padStart(RANDOM_DIGIT_COUNT, '0')
  );
}
