import type { StreamContext } from '@/types/stream';

import { readDashManifest } from '../dash/readDashManifest';
import { getManifestFormat } from '../getManifestFormat';
import { readHlsManifest } from '../hls/readHlsManifest';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import type { Manifest, ManifestSource } from './types';

/** Reads an HLS or DASH manifest, requesting it unless its text is given. */
export async function loadManifest(
  { url, manifestText }: ManifestSource,
  context: StreamContext,
): Promise<Manifest> {
  const response =
    manifestText === undefined
      ? await context.fetchText(url)
      : { text: manifestText, finalUrl: url };

  switch (getManifestFormat(response.text)) {
    case 'hls':
      return readHlsManifest(response, context);
    case 'dash':
      return readDashManifest(response);
    default:
      throw new UnsupportedStreamError(
        'invalid_manifest',
        'expected an HLS playlist or a DASH MPD',
      );
  }
}
