import { toHttpResponse } from '@/adapters/downloads/toHttpResponse';
import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  DownloadAdapters,
  HttpClient,
  HttpResponse,
} from '@/types/adapters/downloads';

import { previewPhone } from '../../frame/previewPhone';
import { createHttpFileTransfer } from '../httpFileTransfer';
import { createMemoryDownloadAdapters } from '../memory/downloads';

/** A browser sets these itself. */
const FORBIDDEN_HEADERS = [
  'Accept-Encoding',
  'Cookie',
  'Referer',
  'User-Agent',
];

/** A browser hides each redirect, so a followed chain is reported as one redirect to its end. */
function buildRedirect(location: string): HttpResponse {
  return {
    status: 302,
    getHeader: name => (name === 'location' ? location : undefined),
    readChunk: async () => undefined,
  };
}

const httpClient: HttpClient = {
  async sendRequest({ url, headers, signal }) {
    if (previewPhone.isOffline.getState()) {
      throw new Error('request failed: previewPhone.isOffline is true');
    }
    const response = await fetch(url, {
      headers: Object.entries(headers).filter(
        ([name]) => !FORBIDDEN_HEADERS.includes(name),
      ),
      cache: 'no-store',
      signal,
    });
    return response.redirected
      ? buildRedirect(response.url)
      : toHttpResponse(response);
  },
};

export function createPreviewDownloadAdapters(
  device: DeviceAdapters,
): DownloadAdapters {
  return {
    ...createMemoryDownloadAdapters(device),
    httpClient,
    fileTransfer: createHttpFileTransfer(httpClient, device),
  };
}
