import type { Variant } from '@/types/candidate';
import type { StreamContext, StreamPlan, StreamTrack } from '@/types/stream';

import { HttpStatusError } from '../http/HttpStatusError';
import { estimateSizeBytes } from './manifest/estimateSizeBytes';
import { loadManifest } from './manifest/loadManifest';
import { selectPresentations } from './manifest/selectPresentations';
import type { Presentation, SubtitleRendition } from './manifest/types';
import { UnsupportedStreamError } from './UnsupportedStreamError';

function findPresentation(
  offered: Presentation[],
  { streamSelection, height }: Variant,
): Presentation {
  if (!streamSelection) {
    return offered[0];
  }
  const { videoId, audioId } = streamSelection;
  const hasVideo = videoId !== undefined;
  const candidates = offered.filter(
    candidate =>
      candidate.height === height && Boolean(candidate.video) === hasVideo,
  );
  // A server that generates the manifest per request can change its ids and bitrates.
  const presentation =
    candidates.find(
      ({ video, audio }) => video?.id === videoId && audio?.id === audioId,
    ) ?? candidates.at(0);
  if (!presentation) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      `manifest has no variant with videoId "${videoId}" and audioId "${audioId}"`,
    );
  }
  return presentation;
}

/** Returns no track for a rendition that is refused or not WebVTT: the video is complete without it. */
async function loadSubtitleTracks({
  label,
  loadSegments,
}: SubtitleRendition): Promise<StreamTrack[]> {
  try {
    const segments = (await loadSegments()).segments.map(segment => ({
      ...segment,
      isOptional: true,
    }));
    const isMp4 = segments[0].isInitialization;
    return isMp4 ? [] : [{ role: 'subtitles', label, segments }];
  } catch (error) {
    if (
      error instanceof UnsupportedStreamError ||
      error instanceof HttpStatusError
    ) {
      return [];
    }
    throw error;
  }
}

/** Lists every segment of variant. Throws UnsupportedStreamError when it cannot be saved. */
export async function buildStreamPlan(
  variant: Variant,
  context: StreamContext,
): Promise<StreamPlan> {
  const manifest = await loadManifest(variant, context);
  const offered = selectPresentations(
    manifest.listPresentations(),
    context.decoderList,
  );
  const presentation = findPresentation(offered, variant);
  const [video, audio, subtitleTracks] = await Promise.all([
    presentation.video?.loadSegments(),
    presentation.audio?.loadSegments(),
    Promise.all(presentation.subtitles.map(loadSubtitleTracks)),
  ]);

  const tracks: StreamTrack[] = [];
  if (video) {
    tracks.push({ role: 'video', segments: video.segments });
  }
  if (audio) {
    tracks.push({ role: 'audio', segments: audio.segments });
  }
  return {
    tracks: [...tracks, ...subtitleTracks.flat()],
    estimatedSizeBytes: estimateSizeBytes(
      presentation.bitrate,
      (video ?? audio)!.durationSeconds,
    ),
  };
}
