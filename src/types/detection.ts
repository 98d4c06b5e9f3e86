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
export type EmptyReason = 'none_found' | 'protected' | 'live' | 'unplayable';

/** The frame that reported a source. */
export interface ReportingFrame {
  requestContext: RequestContext;
  /** The frame's URL as the web view states it. Probes send the cookies of this site only. */
  senderUrl: string;
}

export interface DetectedSource extends ReportedSource, ReportingFrame {
  /** The key of this source's probe result. */
  id: string;
  /** Equal for URLs that differ only in their signature. */
  resourceKey: string;
}

export interface DetectedReport extends MediaReport {
  id: string;
  sources: DetectedSource[];
  /** The top frame's URL when the report arrived. */
  pageUrl: string;
}

export interface ProbedMedia {
  status: 'media';
  kind: MediaKind;
  variants: Variant[];
  durationMs?: number;
  /** Absent when the file's headers could not be read. */
  isSilent?: boolean;
  /** The resource key after redirects. */
  finalResourceKey?: string;
  /** The resource keys of a manifest's child playlists and track files. */
  memberKeys?: string[];
}

export interface ProbeRejection {
  /** After "failed", which covers network and server errors, the source may still be media. */
  status: 'failed' | 'unusable' | 'protected' | 'live' | 'unplayable';
  memberKeys?: string[];
}

export type ProbeResult = ProbedMedia | ProbeRejection;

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
  /** The link that the user opened last, until a video starts playing. */
  openedSourceId?: string;
}

/** The reports, sources and elements that belong to one video or audio item. */
export interface MediaGroup {
  id: string;
  /** Oldest first. */
  reports: DetectedReport[];
  /** Those of the newest report first, because signed URLs expire. */
  sources: DetectedSource[];
  players: PlayerReport[];
  /** As probed. */
  durationMs?: number;
}
