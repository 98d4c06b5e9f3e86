import type { SubtitleSource } from '@/types/candidate';
import type { DownloadSource } from '@/types/download';
import type { SubtitleFormat } from '@/types/library';
import { waitForDelay } from '@/utils/waitForDelay';

import { fetchBytes } from '../http/fetchBytes';
import { decodeSignature } from '../media/mediaSignature';
import { parseSubtitleFile } from '../subtitles/parseSubtitleFile';
import { MAX_SUBTITLE_BYTES } from '../subtitles/validateSubtitleFile';
import { assertNotTextDocument } from './mediaAssertions';
import type { DownloadSession } from './session';

const MAX_ARTWORK_BYTES = 10_000_000;
/** How long a complete video waits for its sidecars. */
const SIDECAR_TIMEOUT_MS = 5000;

export interface Sidecars {
  artworkTempPath?: string;
  subtitles: { path: string; label: string; format: SubtitleFormat }[];
}

interface SidecarJob {
  source: DownloadSource;
  directory: string;
  onArtworkSaved(path: string): void;
}

/**
 * Starts saving the page's artwork and subtitle files. The returned function resolves to
 * those that have arrived: one that fails or takes too long is left out.
 */
export function startSidecarDownloads(
  { adapters, requestContext, signal }: DownloadSession,
  { source, directory, onArtworkSaved }: SidecarJob,
): () => Promise<Sidecars> {
  const subtitlesByIndex: Sidecars['subtitles'] = [];
  let artworkTempPath: string | undefined;

  async function fetchSidecar(
    url: string,
    maxBytes: number,
  ): Promise<Uint8Array> {
    const { bytes } = await fetchBytes(adapters, url, {
      requestContext,
      signal,
      maxBytes,
    });
    assertNotTextDocument(bytes);
    return bytes;
  }

  async function saveArtwork(url: string): Promise<void> {
    const path = `${directory}/artwork.jpg`;
    adapters.fileSystem.writeFile(
      path,
      await fetchSidecar(url, MAX_ARTWORK_BYTES),
    );
    artworkTempPath = path;
    onArtworkSaved(path);
  }

  async function saveSubtitle(
    { url, label }: SubtitleSource,
    index: number,
  ): Promise<void> {
    const bytes = await fetchSidecar(url, MAX_SUBTITLE_BYTES);
    // Throws for a file that the player could not show.
    parseSubtitleFile(bytes);
    const format = decodeSignature(bytes).includes('WEBVTT') ? 'vtt' : 'srt';
    const path = `${directory}/sidecar-${index}.${format}`;
    adapters.fileSystem.writeFile(path, bytes);
    subtitlesByIndex[index] = { path, label, format };
  }

  const completion = Promise.allSettled([
    source.thumbnailUrl && saveArtwork(source.thumbnailUrl),
    ...source.subtitles.map(saveSubtitle),
  ]);
  return async () => {
    await Promise.race([completion, waitForDelay(SIDECAR_TIMEOUT_MS, signal)]);
    return { artworkTempPath, subtitles: subtitlesByIndex.filter(Boolean) };
  };
}
