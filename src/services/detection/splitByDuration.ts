import type {
  DetectedSource,
  ProbedMedia,
  ProbeResults,
} from '@/types/detection';

import { areDurationsDifferent, getProbedMedia } from './probeResults';

/** A manifest's stated duration can be off by one segment. */
const SEGMENT_TOLERANCE_MS = 10_000;

interface DurationPartition {
  sources: DetectedSource[];
  /** The first probe result with a duration. */
  media?: ProbedMedia;
}

function areDifferentVideos(first: ProbedMedia, second: ProbedMedia): boolean {
  const isSameFormat = first.variants[0].format === second.variants[0].format;
  const isSameHeight = first.variants[0].height === second.variants[0].height;
  return areDurationsDifferent(
    first.durationMs,
    second.durationMs,
    isSameFormat && isSameHeight ? undefined : SEGMENT_TOLERANCE_MS,
  );
}

/** Separates sources that the page listed together but whose durations differ, such as a film and its trailer. */
export function splitByDuration(
  sources: DetectedSource[],
  probeResults: ProbeResults,
): DurationPartition[] {
  const partitions: DurationPartition[] = [];
  for (const source of sources) {
    const probedMedia = getProbedMedia(source, probeResults);
    const media = probedMedia?.durationMs ? probedMedia : undefined;
    const partition = partitions.find(
      other =>
        !media || !other.media || !areDifferentVideos(other.media, media),
    );
    if (partition) {
      partition.sources.push(source);
      partition.media ??= media;
    } else {
      partitions.push({ sources: [source], media });
    }
  }
  return partitions;
}
