import type { Variant } from '@/types/candidate';
import type { MediaKind } from '@/types/library';
import type { StreamContext, StreamSegment } from '@/types/stream';

import { estimateSizeBytes } from './manifest/estimateSizeBytes';
import { loadManifest } from './manifest/loadManifest';
import { selectPresentations } from './manifest/selectPresentations';
import type { Manifest, ManifestSource, Presentation } from './manifest/types';
import { UnsupportedStreamError } from './UnsupportedStreamError';

export interface StreamDetails {
  kind: MediaKind;
  durationMs?: number;
  /** Highest first; the audio-only variant last. */
  variants: Variant[];
  /** False only when the manifest's codecs show that there is no sound. */
  hasAudio: boolean;
  /** Child playlists and track files, which must not be offered alone. */
  memberUrls: string[];
}

function describePresentation(
  presentation: Presentation,
  durationSeconds: number,
): Omit<Variant, 'url' | 'format'> {
  const { video, audio, width, height, isAudioExtracted } = presentation;
  const bitrate = isAudioExtracted ? undefined : presentation.bitrate;
  const sizeBytes = estimateSizeBytes(bitrate, durationSeconds);
  return {
    width,
    height,
    bitrate,
    sizeBytes,
    isSizeEstimated: sizeBytes !== undefined,
    isAudioOnly: !video,
    streamSelection: { videoId: video?.id, audioId: audio?.id },
  };
}

/** Returns the segment URLs that look like a whole media file when probed. */
function listTrackFileUrls(segments: StreamSegment[]): string[] {
  return segments
    .filter(({ isInitialization, byteRange }) => isInitialization || byteRange)
    .map(({ url }) => url);
}

async function describeManifest(
  manifest: Manifest,
  { url, manifestText }: ManifestSource,
  { decoderList }: StreamContext,
): Promise<StreamDetails> {
  const offered = selectPresentations(
    manifest.listPresentations(),
    decoderList,
  );
  const { video, audio } = offered[0];
  const { segments, durationSeconds } = await (video ?? audio)!.loadSegments();

  return {
    kind: video ? 'video' : 'audio',
    durationMs: Math.round(durationSeconds * 1000) || undefined,
    variants: offered.map(presentation => ({
      url,
      manifestText,
      format: manifest.format,
      ...describePresentation(presentation, durationSeconds),
    })),
    hasAudio: offered.some(presentation => presentation.audio),
    memberUrls: [
      ...new Set([...manifest.memberUrls, ...listTrackFileUrls(segments)]),
    ],
  };
}

/** Lists what can be saved from a manifest. Throws UnsupportedStreamError when nothing can. */
export async function inspectStream(
  source: ManifestSource,
  context: StreamContext,
): Promise<StreamDetails> {
  const manifest = await loadManifest(source, context);
  try {
    return await describeManifest(manifest, source, context);
  } catch (error) {
    if (error instanceof UnsupportedStreamError) {
      error.memberUrls = manifest.memberUrls;
    }
    throw error;
  }
}
