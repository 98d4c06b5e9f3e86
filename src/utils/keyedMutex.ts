import { Mutex } from 'async-mutex';

export interface KeyedMutex {
  /** Runs operation after every earlier operation with the same key has settled. */
  runExclusive<Result>(
    key: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const mutexesByKey = new Map<string, Mutex>();
  return {
    runExclusive(key, operation) {
      const mutex = mutexesByKey.get(key) ?? new Mutex();
      mutexesByKey.set(key, mutex);
      return mutex.runExclusive(operation);
    },
  };
}
