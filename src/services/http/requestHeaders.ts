import type { CookieStore } from '@/types/adapters/downloads';
import type { ByteRange, RequestContext } from '@/types/http';
import { parseHttpUrl } from '@/utils/url';

/** OkHttp throws on a header value with any other character. */
const PRINTABLE_ASCII_PATTERN = /^[\x20-\x7e]+$/;

/** Keeps lengths and offsets in terms of the stored bytes. */
export const IDENTITY_ENCODING_HEADER = { 'Accept-Encoding': 'identity' };

export function buildRangeHeader({ offset, length }: ByteRange): {
  Range: string;
} {
  return { Range: `bytes=${offset}-${offset + length - 1}` };
}

/** Returns the Referer, User-Agent and Cookie headers that the web view would send to url. */
export async function buildContextHeaders(
  cookieStore: CookieStore,
  url: string,
  { referer = '', userAgent = '' }: RequestContext,
): Promise<Record<string, string>> {
  const page = parseHttpUrl(referer);
  const cookies = (await cookieStore.getCookieHeader(url))?.split('; ') ?? [];
  const headers = {
    Referer: page ? page.origin + page.pathname + page.search : '',
    'User-Agent': userAgent,
    Cookie: cookies
      .filter(cookie => PRINTABLE_ASCII_PATTERN.test(cookie))
      .join('; '),
  };
  return Object.fromEntries(
    Object.entries(headers).filter(([, value]) =>
      PRINTABLE_ASCII_PATTERN.test(value),
    ),
  );
}
