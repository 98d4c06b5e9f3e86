import { fetch } from 'expo/fetch';

import type { HttpClient } from '@/types/adapters/downloads';
import { raceWithAbort } from '@/utils/abort';

import { encodeNativeUrl } from './encodeNativeUrl';
import { toHttpResponse } from './toHttpResponse';

export function createNativeHttpClient(): HttpClient {
  return {
    async sendRequest({ url, headers, signal }) {
      const response = await fetch(encodeNativeUrl(url), {
        // Excludes URLs and bodies from the platform's disk cache, which nothing clears.
        headers: { ...headers, 'Cache-Control': 'no-store' },
        signal,
        credentials: 'omit',
        redirect: 'manual',
      });
      const httpResponse = toHttpResponse(response);
      return {
        ...httpResponse,
        // When the connection fails before the first read, expo/fetch never settles that read.
        readChunk: () => raceWithAbort(httpResponse.readChunk(), signal),
      };
    },
  };
}
