import type { HttpResponse } from '@/types/adapters/downloads';
import type { ByteRange } from '@/types/http';

interface ContentRange extends ByteRange {
  totalBytes?: number;
}

function parseInteger(text = ''): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : undefined;
}

/** The length headers of a compressed body do not describe its decoded bytes. */
function isCompressed(response: HttpResponse): boolean {
  return /gzip|deflate|br|zstd/i.test(
    response.getHeader('content-encoding') ?? '',
  );
}

export function getContentLength(response: HttpResponse): number | undefined {
  return isCompressed(response)
    ? undefined
    : parseInteger(response.getHeader('content-length'));
}

/** Returns the range that a 206 response holds; undefined for any other response. */
export function getContentRange(
  response: HttpResponse,
): ContentRange | undefined {
  const match = /^bytes[ =](\d+)-(\d+)\/(\d+|\*)$/i.exec(
    response.getHeader('content-range') ?? '',
  );
  if (response.status !== 206 || !match || isCompressed(response)) {
    return undefined;
  }
  const offset = Number(match[1]);
  return {
    offset,
    length: Number(match[2]) - offset + 1,
    totalBytes: parseInteger(match[3]),
  };
}

/** Reads Retry-After, which is a count of seconds or an HTTP date (RFC 9110, 10.2.3). */
export function getRetryAfterMs(response: HttpResponse): number | undefined {
  const value = response.getHeader('retry-after') ?? '';
  const seconds = parseInteger(value);
  const delayMs =
    seconds === undefined ? Date.parse(value) - Date.now() : seconds * 1000;
  return delayMs > 0 ? delayMs : undefined;
}
