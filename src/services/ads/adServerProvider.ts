import { toBase64 } from '@exodus/bytes/base64.js';
import * as z from 'zod';

import type { AdProvider } from '@/types/adapters/ads';
import type { HttpClient } from '@/types/adapters/downloads';

import { fetchAdResource } from './fetchAdResource';

const httpsUrlSchema = z.url({ protocol: /^https$/, normalize: true });

const adSchema = z.object({
  imageUrl: httpsUrlSchema,
  clickUrl: httpsUrlSchema,
  altText: z.string().trim().min(1).max(200),
});

const imageTypeSchema = z.enum([
  'image/gif',
  'image/jpeg',
  'image/png',
  'image/webp',
]);

interface AdServerOptions {
  /** Without it, the provider refuses every banner and makes no request. */
  serverUrl?: string;
  httpClient: HttpClient;
  openUrl(url: string): Promise<void>;
}

/** Creates the provider for the format in docs/ads.md. */
export function createAdServerProvider({
  serverUrl,
  httpClient,
  openUrl,
}: AdServerOptions): AdProvider {
  /** The image view does not get imageUrl, because on iOS it stores and sends cookies. */
  async function fetchDataUri(
    imageUrl: string,
    signal?: AbortSignal,
  ): Promise<string> {
    const { bytes, mediaType } = await fetchAdResource(
      httpClient,
      imageUrl,
      signal,
    );
    return `data:${imageTypeSchema.parse(mediaType)};base64,${toBase64(bytes)}`;
  }

  return {
    async showBanner(placement, signal) {
      if (!serverUrl) {
        return undefined;
      }
      const requestUrl = new URL(serverUrl);
      requestUrl.searchParams.set('placement', placement);
      const { bytes } = await fetchAdResource(
        httpClient,
        requestUrl.href,
        signal,
      );
      if (bytes.length === 0) {
        return undefined;
      }
      const ad = adSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
      return {
        imageUri: await fetchDataUri(ad.imageUrl, signal),
        altText: ad.altText,
        openLink: () => openUrl(ad.clickUrl),
      };
    },
  };
}
