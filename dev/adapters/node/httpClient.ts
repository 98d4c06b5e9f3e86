import dns from 'node:dns';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { pipeline, type Readable } from 'node:stream';
import zlib from 'node:zlib';

import type { HttpClient, HttpResponse } from '@/types/adapters/downloads';
import { subscribeToAbort } from '@/utils/abort';

/** A phone's HTTP stack has defaults too, and some servers refuse a request without them. */
const DEFAULT_HEADERS = { Accept: '*/*', 'User-Agent': 'Reelkeep' };

/** Resolves every "*.localhost" name to loopback, as browsers do (RFC 6761, 6.3). */
const lookUpHost: LookupFunction = (hostname, options, callback) =>
  dns.lookup(
    hostname.endsWith('.localhost') ? 'localhost' : hostname,
    options,
    callback,
  );

function decodeBody(message: IncomingMessage): Readable {
  const encoding = message.headers['content-encoding'] ?? '';
  if (!['br', 'deflate', 'gzip'].includes(encoding)) {
    return message;
  }
  const decoder =
    encoding === 'br'
      ? zlib.createBrotliDecompress()
      : zlib.createUnzip({ finishFlush: zlib.constants.Z_SYNC_FLUSH });
  // An error reaches the reader through the destroyed decoder.
  return pipeline(message, decoder, () => {});
}

function toHttpResponse(message: IncomingMessage): HttpResponse {
  const chunks = decodeBody(message)[Symbol.asyncIterator]();
  return {
    status: message.statusCode ?? 0,
    getHeader(name) {
      // Node decodes header values as Latin-1, and OkHttp as UTF-8.
      const value = message.headers[name]?.toString();
      return value && Buffer.from(value, 'latin1').toString();
    },
    readChunk: async () => (await chunks.next()).value,
  };
}

/** Uses node:http, which starts and streams faster than Node's fetch. */
export function createNodeHttpClient(): HttpClient {
  return {
    sendRequest: ({ url, headers, signal }) =>
      new Promise((resolve, reject) => {
        let response: IncomingMessage | undefined;
        const request = (url.startsWith('https:') ? https : http)
          .get(
            url,
            { headers: { ...DEFAULT_HEADERS, ...headers }, lookup: lookUpHost },
            message => {
              response = message;
              resolve(toHttpResponse(message));
            },
          )
          .on('error', reject);
        const unsubscribe = subscribeToAbort(signal, () =>
          (response ?? request).destroy(),
        );
        request.on('close', unsubscribe);
      }),
  };
}
