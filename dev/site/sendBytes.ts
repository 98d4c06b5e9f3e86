import type { IncomingMessage, ServerResponse } from 'node:http';

import { createRateLimiter, writeBody } from './writeBody';
import { selectResponseRange } from './selectResponseRange';

/** Answers request with body, honouring a single Range, at bytesPerSecond at most. */
export async function sendBytes(
  request: IncomingMessage,
  response: ServerResponse,
  body: Buffer,
  bytesPerSecond = Infinity,
): Promise<void> {
  const { status, headers, start, end } = selectResponseRange(
    request.headers.range,
    body.length,
  );
  response.writeHead(status, { 'accept-ranges': 'bytes', ...headers });
  await writeBody(response, body, {
    start,
    end,
    rateLimiter: createRateLimiter(bytesPerSecond),
  });
  response.end();
}
