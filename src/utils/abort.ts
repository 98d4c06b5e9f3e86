export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('operation aborted');
  }
}

/** Calls listener when signal aborts, at once if it already has. Returns the unsubscribe function. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): () => void {
  if (signal?.aborted) {
    listener();
  }
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Runs operation with a controller that aborts with parentSignal, and when operation settles. */
export async function runInAbortScope<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const unsubscribe = subscribeToAbort(parentSignal, () => controller.abort());
  try {
    throwIfAborted(controller.signal);
    return await operation(controller);
  } finally {
    unsubscribe();
    controller.abort();
  }
}

/** Settles as promise does, or rejects as soon as signal aborts. */
export function raceWithAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () =>
      reject(new Error('operation aborted')),
    );
    promise.then(resolve, reject).finally(unsubscribe);
  });
}
