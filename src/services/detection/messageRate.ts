import { MAX_MESSAGE_LENGTH } from '@/constants/pageScript';

const WINDOW_MS = 1000;
export const MAX_MESSAGES_PER_WINDOW = 60;
const MAX_CHARACTERS_PER_WINDOW = 4 * MAX_MESSAGE_LENGTH;

/** What all frames have posted since windowStartMs. */
export interface MessageRate {
  windowStartMs: number;
  messageCount: number;
  characterCount: number;
}

/** Returns rate with one more message, or undefined when that message exceeds a limit. */
export function countMessage(
  rate: MessageRate | undefined,
  messageLength: number,
  nowMs: number,
): MessageRate | undefined {
  const currentRate =
    rate && Math.abs(nowMs - rate.windowStartMs) < WINDOW_MS
      ? rate
      : { windowStartMs: nowMs, messageCount: 0, characterCount: 0 };
  const messageCount = currentRate.messageCount + 1;
  const characterCount = currentRate.characterCount + messageLength;
  return messageCount <= MAX_MESSAGES_PER_WINDOW &&
    characterCount <= MAX_CHARACTERS_PER_WINDOW
    ? { ...currentRate, messageCount, characterCount }
    : undefined;
}
