import {
  type ByteRangeResponse,
  fetchByteRange,
} from '@/services/http/fetchByteRange';
import { HttpStatusError } from '@/services/http/HttpStatusError';
import type { ByteRange } from '@/types/http';

import { RangeMismatchError, RestartError } from '../errors';
import type { DownloadSession } from '../session';
import { isThrottleError, runRequest } from './runRequest';

/** Enough to identify any format, and to hold a short manifest whole. */
const LEADING_BYTE_COUNT = 8192;

/** A URL to transfer, with whatever probes have established about it. */
export interface RemoteFile {
  url: string;
  /** The URL after redirects, as of the last probe. */
  finalUrl?: string;
  /** The number of redirects from url to finalUrl. */
  redirectCount?: number;
  /** Identifies the content by its size and its ETag or modification time. */
  version?: string;
  /** The value for If-Range. */
  validator?: string;
}

export interface ProbedFile extends RemoteFile {
  finalUrl: string;
  version: string;
  sizeBytes?: number;
  isChunked: boolean;
  supportsRange: boolean;
  hasStrongEtag: boolean;
  leadingBytes: Uint8Array;
  /** The duration of the probe. */
  latencyMs: number;
}

function getVersion({
  totalBytes,
  etag,
  lastModified,
}: ByteRangeResponse): string {
  return JSON.stringify([totalBytes, etag ?? lastModified]);
}

/** Reads maxBytes of byteRange and updates file.finalUrl. Throws RestartError when the version differs. */
export async function probeRange(
  session: DownloadSession,
  file: RemoteFile,
  byteRange: ByteRange,
  maxBytes = byteRange.length,
): Promise<ByteRangeResponse> {
  const { adapters, requestContext, signal } = session;
  const response = await fetchByteRange(adapters, file.url, {
    requestContext,
    signal,
    byteRange,
    maxBytes,
  });
  if (response.redirectCount > 0) {
    session.redirectingHosts.add(new URL(file.url).host);
  }
  if (file.version !== undefined && file.version !== getVersion(response)) {
    throw new RestartError('file_changed');
  }
  file.finalUrl = response.finalUrl;
  file.redirectCount = response.redirectCount;
  return response;
}

/** Requests the leading bytes of url. It uses GET, because servers refuse or misreport HEAD. */
export function probeRemoteFile(
  session: DownloadSession,
  url: string,
): Promise<ProbedFile> {
  return runRequest(session, url, async () => {
    const startMs = Date.now();
    const response = await probeRange(
      session,
      { url },
      { offset: 0, length: LEADING_BYTE_COUNT },
    );
    const hasStrongEtag = response.etag?.startsWith('W/') === false;
    return {
      url,
      finalUrl: response.finalUrl,
      redirectCount: response.redirectCount,
      version: getVersion(response),
      validator: hasStrongEtag ? response.etag : response.lastModified,
      sizeBytes: response.totalBytes,
      isChunked: response.isChunked,
      supportsRange: response.supportsRange,
      hasStrongEtag,
      leadingBytes: response.bytes,
      latencyMs: Date.now() - startMs,
    };
  });
}

/** Returns whether a probe must precede the next transfer of file. Unlike a transfer, a probe exposes response headers. */
export async function isProbeNeeded(
  { adapters, redirectingHosts }: DownloadSession,
  file: RemoteFile,
  previousError: unknown,
): Promise<boolean> {
  // A probe reads Retry-After, renews an expired redirect target and explains a wrong length.
  if (
    isThrottleError(previousError) ||
    (previousError instanceof HttpStatusError && previousError.status < 500) ||
    previousError instanceof RangeMismatchError
  ) {
    return true;
  }
  // A transfer would send the first host's cookies to every host of a redirect chain.
  return (
    file.finalUrl === undefined &&
    (redirectingHosts.has(new URL(file.url).host) ||
      Boolean(await adapters.cookieStore.getCookieHeader(file.url)))
  );
}
