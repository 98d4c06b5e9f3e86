import type { HttpAdapters } from '@/types/adapters/downloads';
import type { TextResponse } from '@/types/http';

import { type FetchBodyOptions, fetchBytes } from './fetchBytes';

/** Fetches a UTF-8 body. Throws ResponseTooLargeError above maxBytes. */
export async function fetchText(
  adapters: HttpAdapters,
  url: string,
  options: FetchBodyOptions,
): Promise<TextResponse> {
  const { bytes, finalUrl } = await fetchBytes(adapters, url, options);
  return { text: new TextDecoder().decode(bytes), finalUrl };
}
