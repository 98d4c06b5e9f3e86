export class ResponseTooLargeError extends Error {
  constructor(maxBytes: number) {
    super(`response body exceeds maxBytes ${maxBytes}`);
    this.name = 'ResponseTooLargeError';
  }
}
