import { MAX_RECOVERY_TEXT_LENGTH } from '@/constants/locker';
import type { Recovery } from '@/types/locker';

/** A message for the user for each invalid field. */
type RecoveryErrors = Partial<Record<keyof Recovery, string>>;

/** Removes differences of case, spacing, Unicode form and the keyboard's typographic quotes. */
export function normalizeAnswer(answer: string): string {
  return (
    answer
      .normalize('NFKC')
      // Upper case first, so that "ß" equals "ss".
      .toUpperCase()
      .replaceAll('İ', 'I')
      .toLowerCase()
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function getTextError(text: string, emptyMessage: string): string | undefined {
  if (text.length > MAX_RECOVERY_TEXT_LENGTH) {
    return `Use ${MAX_RECOVERY_TEXT_LENGTH} characters or fewer.`;
  }
  return text.trim() === '' ? emptyMessage : undefined;
}

/** Returns undefined when both fields are valid. */
export function getRecoveryErrors(
  recovery: Recovery,
): RecoveryErrors | undefined {
  const question = getTextError(recovery.question, 'Enter a question.');
  const answer = getTextError(recovery.answer, 'Enter an answer.');
  return question || answer ? { question, answer } : undefined;
}
