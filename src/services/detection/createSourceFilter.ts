import type {
  DetectedReport,
  DetectedSource,
  PageFindings,
} from '@/types/detection';

import { isManifestFormat } from '../media/mediaFormat';
import { getProbedMedia, isSourceExcluded } from './probeResults';

type SourceFilter = (source: DetectedSource, report: DetectedReport) => boolean;

/** True when a player on the page may request picture and sound separately. */
function hasSeparateTracks({ reports, probeResults }: PageFindings): boolean {
  const sources = reports.flatMap(report => report.sources);
  const slicedMedia = sources
    .filter(source => source.isSliced)
    .map(source => getProbedMedia(source, probeResults));
  return (
    sources.some(source => isManifestFormat(source.format)) ||
    (slicedMedia.some(media => media?.isSilent) &&
      slicedMedia.some(media => media?.kind === 'audio'))
  );
}

/** Returns a filter that rejects what is not playable media, and what is only a part of a stream. */
export function createSourceFilter(findings: PageFindings): SourceFilter {
  const { probeResults } = findings;
  const memberKeys = new Set(
    Object.values(probeResults).flatMap(result => result?.memberKeys ?? []),
  );
  const areTracksSeparate = hasSeparateTracks(findings);

  function mayBeStreamPart(source: DetectedSource): boolean {
    const media = getProbedMedia(source, probeResults);
    const hasBothTracks = media?.kind === 'video' && media.isSilent === false;
    return (
      media !== undefined && !hasBothTracks && !isManifestFormat(source.format)
    );
  }

  return (source, { origin }) =>
    !isSourceExcluded(probeResults[source.id]) &&
    !memberKeys.has(source.resourceKey) &&
    !(origin === 'network' && areTracksSeparate && mayBeStreamPart(source));
}
