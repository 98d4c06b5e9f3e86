import { raceWithAbort } from './abort';

/** Resolves after delayMs; rejects as soon as signal aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  return raceWithAbort(delay, signal).finally(() => clearTimeout(timer));
}
