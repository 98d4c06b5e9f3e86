import { useEffect, useState } from 'react';

/** Returns a state value that goes back to undefined durationMs after it was last set. */
export function useTemporaryValue<Value>(
  durationMs: number,
): [Value | undefined, (value: Value) => void] {
  // Each call stores a new object, so that repeating a value also restarts the timer.
  const [entry, setEntry] = useState<{ value: Value }>();

  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    const timer = setTimeout(() => setEntry(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [entry, durationMs]);

  return [entry?.value, value => setEntry({ value })];
}
