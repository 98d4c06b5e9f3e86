import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';

const THROTTLE_INTERVAL_MS = 50;

/** Answers request with body, honouring a single Range, at bytesPerSecond at most. */
export async function sendBytes(
  request: IncomingMessage,
  response: ServerResponse,
  body: Buffer,
  bytesPerSecond = Infinity,
): Promise<void> {
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(
    range?.[2] ? Number(range[2]) + 1 : Infinity,
    body.length,
  );
  if (range && start >= end) {
    response
      .writeHead(416, { 'Content-Range': `bytes */${body.length}` })
      .end();
    return;
  }

  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Length': end - start,
    ...(range && {
      'Content-Range': `bytes ${start}-${end - 1}/${body.length}`,
    }),
  });
  const chunkSize = Math.ceil((bytesPerSecond * THROTTLE_INTERVAL_MS) / 1000);
  for (
    let offset = start;
    offset < end && !response.destroyed;
    offset += chunkSize
  ) {
    if (offset > start) {
      await setTimeout(THROTTLE_INTERVAL_MS);
    }
    response.write(body.subarray(offset, Math.min(offset + chunkSize, end)));
  }
  response.end();
}
