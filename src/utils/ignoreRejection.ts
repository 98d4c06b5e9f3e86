/** Lets a side effect whose failure changes nothing else, such as a notification, run unawaited. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}
