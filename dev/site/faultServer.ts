import type {
  IncomingHttpHeaders,
  IncomingMessage,
  ServerResponse,
} from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { selectResponseRange } from './selectResponseRange';
import { type HttpServer, startHttpServer } from './startHttpServer';
import { type RateLimiter, type ResponseBody, writeBody } from './writeBody';

interface LoggedRequest {
  /** Counts the requests to the server from 0. */
  index: number;
  path: string;
  headers: IncomingHttpHeaders;
  /** The responses that were open when the request arrived, its own included. */
  openCount: number;
  sentBytes: number;
}

/** One response, with the faults to inject. By default it honours Range and If-Range. */
export interface Reply {
  body?: ResponseBody | string;
  /** Replaces the status that Range selects. */
  status?: number;
  /** Names are in lower case. */
  headers?: Record<string, string>;
  ignoresRange?: boolean;
  ignoresIfRange?: boolean;
  /** Shortens a longer requested range. */
  maxRangeBytes?: number;
  /** Replaces Content-Length with another way of ending the body. */
  framing?: 'chunked' | 'close';
  /** Stops the body early. */
  interruption?: { kind: 'close' | 'stall'; afterBytes: number };
  latencyMs?: number;
  rateLimiter?: RateLimiter;
}

interface FaultServer extends HttpServer {
  requests: LoggedRequest[];
}

function getEffectiveRange(
  { headers }: LoggedRequest,
  reply: Reply,
): string | undefined {
  const validators = [
    undefined,
    reply.headers?.etag,
    reply.headers?.['last-modified'],
  ];
  const isCurrent =
    reply.ignoresIfRange ||
    validators.includes(headers['if-range']?.toString());
  if (reply.ignoresRange || reply.status || !isCurrent) {
    return undefined;
  }
  const { maxRangeBytes = Infinity } = reply;
  return headers.range?.replace(
    /(\d+)-(\d+)/,
    (_, first, last) =>
      `${first}-${Math.min(Number(last), Number(first) + maxRangeBytes - 1)}`,
  );
}

async function sendReply(
  request: LoggedRequest,
  response: ServerResponse,
  reply: Reply,
): Promise<void> {
  const {
    body: content = '',
    framing,
    interruption,
    latencyMs,
    rateLimiter,
  } = reply;
  const body = typeof content === 'string' ? Buffer.from(content) : content;
  const { status, headers, start, end } = selectResponseRange(
    getEffectiveRange(request, reply),
    body.length,
  );
  if (framing) {
    delete headers['content-length'];
    response.useChunkedEncodingByDefault = framing === 'chunked';
  }
  if (latencyMs) {
    await setTimeout(latencyMs);
  }

  response
    .writeHead(reply.status ?? status, { ...headers, ...reply.headers })
    .flushHeaders();
  const stopOffset = Math.min(
    end,
    start + (interruption?.afterBytes ?? Infinity),
  );
  await writeBody(response, body, {
    start,
    end: stopOffset,
    rateLimiter,
    onChunkWritten(byteCount) {
      request.sentBytes += byteCount;
    },
  });
  if (stopOffset === end) {
    response.end();
  } else if (interruption?.kind === 'close') {
    response.destroy();
  }
}

/** Starts a loopback server that logs each request and answers it as getReply says. */
export async function startFaultServer(
  getReply: (request: LoggedRequest) => Reply,
): Promise<FaultServer> {
  const requests: LoggedRequest[] = [];
  const openResponses = new Set<ServerResponse>();

  function handleRequest(
    { url: path = '', headers }: IncomingMessage,
    response: ServerResponse,
  ): void {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    const request = {
      index: requests.length,
      path,
      headers,
      openCount: openResponses.size,
      sentBytes: 0,
    };
    requests.push(request);
    void sendReply(request, response, getReply(request));
  }

  return { ...(await startHttpServer(handleRequest)), requests };
}
