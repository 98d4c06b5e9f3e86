import type { Variant } from '@/types/candidate';
import type { DetectedSource, ProbeResults } from '@/types/detection';
import { removeDuplicates } from '@/utils/removeDuplicates';
import { sortByScores } from '@/utils/sortByScores';

import { isAudioFormat, isManifestFormat } from '../media/mediaFormat';
import { getProbedMedia } from './probeResults';

interface SourceVariant {
  source: DetectedSource;
  variant: Variant;
}

/** Returns the sources that satisfy isPreferred, or all of them when none does. */
function keepPreferred(
  sources: DetectedSource[],
  isPreferred: (source: DetectedSource) => boolean,
): DetectedSource[] {
  return sources.some(isPreferred) ? sources.filter(isPreferred) : sources;
}

function isOriginal(source: DetectedSource): boolean {
  return !source.isFallback;
}

/** Drops silent, watermarked and preview copies when a better video exists. */
function selectProbedSources(
  sources: DetectedSource[],
  probeResults: ProbeResults,
): DetectedSource[] {
  const videoSources = sources.filter(
    source => getProbedMedia(source, probeResults)?.kind === 'video',
  );
  const audioSources = sources.filter(
    source => getProbedMedia(source, probeResults)?.kind === 'audio',
  );
  const isAudible = (source: DetectedSource): boolean =>
    !getProbedMedia(source, probeResults)?.isSilent;
  if (sources.some(source => !probeResults[source.id])) {
    // The better copy may be among the sources that are still being probed.
    return videoSources.filter(isAudible).filter(isOriginal);
  }
  return [keepPreferred(videoSources, isAudible), audioSources].flatMap(list =>
    keepPreferred(list, isOriginal),
  );
}

/** Describes sources whose probe failed by what the page says about them. */
function listUnverifiedVariants(sources: DetectedSource[]): SourceVariant[] {
  return keepPreferred(sources, isOriginal).flatMap(source => {
    const { url, manifestText, format, width, height, bitrate } = source;
    const isAudioOnly = isAudioFormat(format);
    if (!format) {
      return [];
    }
    const variant = { url, manifestText, format, width, height, bitrate };
    return { source, variant: { ...variant, isAudioOnly } };
  });
}

function listVariants(
  sources: DetectedSource[],
  probeResults: ProbeResults,
): SourceVariant[] {
  if (sources.every(source => probeResults[source.id]?.status === 'failed')) {
    return listUnverifiedVariants(sources);
  }
  return selectProbedSources(sources, probeResults).flatMap(
    source =>
      getProbedMedia(source, probeResults)?.variants.map(variant => ({
        source,
        variant,
      })) ?? [],
  );
}

/** Equal for copies of one encoding on different hosts, and for the sound of each manifest. */
function getEncodingKey({
  format,
  height,
  sizeBytes,
  bitrate,
  isAudioOnly,
}: Variant): string {
  return isAudioOnly && isManifestFormat(format)
    ? 'stream audio'
    : `${format} ${height} ${sizeBytes ?? bitrate}`;
}

/** Returns the variants to offer for the sources of one video, highest first. */
export function listGroupVariants(
  sources: DetectedSource[],
  probeResults: ProbeResults,
): SourceVariant[] {
  return sortByScores(
    removeDuplicates(listVariants(sources, probeResults), ({ variant }) =>
      getEncodingKey(variant),
    ),
    ({ variant }) => [
      !variant.isAudioOnly,
      variant.height ?? 0,
      // An MP4 file needs no merge and plays everywhere. A manifest's own order is kept.
      variant.format === 'mp4',
      variant.format !== 'webm',
      variant.streamSelection ? 0 : (variant.sizeBytes ?? variant.bitrate ?? 0),
    ],
  );
}
