import type { Variant } from './candidate';
import type { RequestContext } from './http';
import type { MediaKind } from './library';
import type {
  MediaReport,
  PageDetails,
  PlayerReport,
  ReportedSource,
} from './pageMessage';

/** Why the page has no candidate. */
export type EmptyReason = 'none_found' | 'protected' | 'live';

export interface DetectedSource extends ReportedSource {
  /** The key of this source's probe result. */
  id: string;
  /** Equal for URLs that differ only in their signature. */
  resourceKey: string;
  requestContext: RequestContext;
}

export interface DetectedReport extends MediaReport {
  sources: DetectedSource[];
  /** The top frame's URL when the report arrived. */
  pageUrl: string;
  /** True for a link that the user opened. */
  isRequested?: boolean;
}

export interface ProbedMedia {
  status: 'media';
  kind: MediaKind;
  variants: Variant[];
  durationMs?: number;
  isSilent?: boolean;
  /** The resource key after redirects. */
  finalResourceKey?: string;
  /** The resource keys of a manifest's child playlists and track files. */
  memberKeys?: string[];
}

/** "failed" means that no answer arrived, so the source may still be media. */
export type ProbeResult =
  ProbedMedia | { status: 'failed' | 'not_media' | 'protected' | 'live' };

export type ProbeResults = Partial<Record<string, ProbeResult>>;

/** Everything known about the media of the open document. */
export interface PageFindings {
  pageUrl: string;
  /** One entry for each recent URL of the document. */
  pages: (PageDetails & { url: string })[];
  /** Oldest first. */
  reports: DetectedReport[];
  players: PlayerReport[];
  probeResults: ProbeResults;
}

/** The reports, sources and elements that belong to one video or audio item. */
export interface MediaGroup {
  /** Oldest first. */
  reports: DetectedReport[];
  /** Those of the newest report first, because signed URLs expire. */
  sources: DetectedSource[];
  players: PlayerReport[];
}
