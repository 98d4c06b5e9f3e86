import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '@/types/adapters/downloads';
import { raceWithAbort, throwIfAborted } from '@/utils/abort';
import { waitForDelay } from '@/utils/waitForDelay';

import { selectResponseRange } from '../../site/selectResponseRange';
import { createMemoryDeviceAdapters } from './device';

interface RemoteFile {
  body: Uint8Array | string;
  contentType?: string;
}

/** The network of a test. A URL that is not served answers 404, and offline each request rejects. */
export interface RemoteFiles {
  serveFile(url: string, file: RemoteFile): void;
  /** Makes each file transfer stop after half of its bytes. Probes still complete. */
  holdTransfers(): void;
  /** Lets the transfers of url continue; without url, ends the hold. */
  releaseTransfers(url?: string): void;
  /** Limits each connection of a file transfer to bytesPerSecond. */
  throttleTransfers(bytesPerSecond: number): void;
  /** Makes each new request whose URL matches urlPattern fail to connect; without it, none does. */
  setUnreachableUrls(urlPattern?: RegExp): void;
  requests: Pick<HttpRequest, 'url' | 'headers'>[];
}

interface MemoryNetwork {
  remoteFiles: RemoteFiles;
  httpClient: HttpClient;
  /** Like httpClient, but subject to holdTransfers. */
  transferClient: HttpClient;
}

export function createMemoryNetwork(
  { networkMonitor }: DeviceAdapters = createMemoryDeviceAdapters(),
): MemoryNetwork {
  const filesByUrl = new Map<string, RemoteFile>();
  const requests: RemoteFiles['requests'] = [];
  const releasedUrls = new Set<string>();
  const releaseListeners: (() => void)[] = [];
  let isHolding = false;
  let unreachableUrlPattern: RegExp | undefined;
  let maxBytesPerSecond: number | undefined;

  async function waitForRelease({ url, signal }: HttpRequest): Promise<void> {
    while (isHolding && !releasedUrls.has(url)) {
      await raceWithAbort(
        new Promise<void>(resolve => releaseListeners.push(resolve)),
        signal,
      );
    }
  }

  async function sendRequest(
    request: HttpRequest,
    isTransfer: boolean,
  ): Promise<HttpResponse> {
    throwIfAborted(request.signal);
    if (!(await networkMonitor.getState()).isOnline) {
      throw new Error(`network is offline, requesting ${request.url}`);
    }
    requests.push({ url: request.url, headers: request.headers });
    if (unreachableUrlPattern?.test(request.url)) {
      throw new Error(`cannot connect, requesting ${request.url}`);
    }
    const { body = '', contentType } = filesByUrl.get(request.url) ?? {};
    const bytes =
      typeof body === 'string' ? new TextEncoder().encode(body) : body;
    const { status, headers, start, end } = selectResponseRange(
      request.headers.Range,
      bytes.length,
    );
    const middle = Math.floor((start + end) / 2);
    let offset = start;
    return {
      status: filesByUrl.has(request.url) ? status : 404,
      getHeader: name =>
        name === 'content-type' ? contentType : headers[name],
      async readChunk() {
        if (offset >= end) {
          return undefined;
        }
        let chunk = bytes.subarray(offset, offset < middle ? middle : end);
        if (isTransfer && offset === middle) {
          await waitForRelease(request);
        }
        if (isTransfer && maxBytesPerSecond) {
          chunk = chunk.subarray(0, maxBytesPerSecond);
          await waitForDelay(1000, request.signal);
        }
        throwIfAborted(request.signal);
        offset += chunk.length;
        return chunk;
      },
    };
  }

  return {
    httpClient: { sendRequest: request => sendRequest(request, false) },
    transferClient: { sendRequest: request => sendRequest(request, true) },
    remoteFiles: {
      requests,
      serveFile: (url, file) => filesByUrl.set(url, file),
      holdTransfers() {
        isHolding = true;
        releasedUrls.clear();
      },
      setUnreachableUrls(urlPattern) {
        unreachableUrlPattern = urlPattern;
      },
      throttleTransfers(bytesPerSecond) {
        maxBytesPerSecond = bytesPerSecond;
      },
      releaseTransfers(url) {
        if (url) {
          releasedUrls.add(url);
        } else {
          isHolding = false;
        }
        releaseListeners.splice(0).forEach(listener => listener());
      },
    },
  };
}
