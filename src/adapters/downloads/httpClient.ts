import { fetch } from 'expo/fetch';

import type { HttpClient } from '@/types/adapters/downloads';

import { encodeNativeUrl } from './encodeNativeUrl';
import { toHttpResponse } from './toHttpResponse';

export function createNativeHttpClient(): HttpClient {
  return {
    async sendRequest({ url, headers, signal }) {
      const response = await fetch(encodeNativeUrl(url), {
        headers,
        signal,
        credentials: 'omit',
        redirect: 'manual',
      });
      return toHttpResponse(response);
    },
  };
}
