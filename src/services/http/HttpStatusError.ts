export class HttpStatusError extends Error {
  readonly status: number;
  /** The Retry-After header; absent for a file transfer, which exposes no headers. */
  readonly retryAfterMs?: number;

  constructor(status: number, retryAfterMs?: number) {
    super(`response has status ${status}`);
    this.name = 'HttpStatusError';
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasHttpStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof HttpStatusError && statuses.includes(error.status);
}
