import type { HttpResponse } from '@/types/adapters/downloads';

/** Wraps a fetch response whose body has not been read. */
export function toHttpResponse({
  status,
  headers,
  body,
}: Pick<Response, 'status' | 'headers' | 'body'>): HttpResponse {
  const reader = body?.getReader();
  return {
    status,
    getHeader: name => headers.get(name) ?? undefined,
    readChunk: async () => (await reader?.read())?.value,
  };
}
