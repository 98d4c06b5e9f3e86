import type { SubtitleSource, VariantFormat } from './candidate';

/** A file or manifest as the page describes it, before any probe. */
export interface ReportedSource {
  /** With manifestText, the base for its relative URLs. */
  url: string;
  manifestText?: string;
  /** Absent when only a probe can tell whether url is media. */
  format?: VariantFormat;
  width?: number;
  height?: number;
  bitrate?: number;
  /** True for a watermarked copy or a preview, which any other source replaces. */
  isFallback?: boolean;
  /** True when the page requested only a byte range of url. */
  isSliced?: boolean;
}

export interface MediaDescription {
  title?: string;
  thumbnailUrl?: string;
  durationMs?: number;
  subtitles?: SubtitleSource[];
}

/** Where the script found the sources. */
export type ReportOrigin =
  'element' | 'json_ld' | 'open_graph' | 'json' | 'network' | 'link';

/** Sources that the page presents as one video or audio item. */
export interface MediaReport extends MediaDescription {
  origin: ReportOrigin;
  sources: ReportedSource[];
  /** The site's identifiers of the item; its page URL usually contains one. */
  itemIds?: string[];
  playerId?: string;
}

/** The state of one video or audio element. */
export interface PlayerReport extends MediaDescription {
  id: string;
  /** The element's source or, for a blob: source, a request that supplied its data. */
  requestUrl?: string;
  isPlaying: boolean;
  hasPlayed: boolean;
  isAudible: boolean;
  isProtected: boolean;
  isLive: boolean;
  /** CSS pixels within the frame's viewport. */
  visibleArea: number;
}

export type PageDetails = Pick<MediaDescription, 'title' | 'thumbnailUrl'>;

export type PageEvent =
  | { type: 'page'; details: PageDetails }
  | { type: 'media'; report: MediaReport }
  | { type: 'player'; player: PlayerReport }
  | { type: 'blocked'; host: string };

/** One batch of events from one frame. */
export interface PageMessage {
  /** Changes with each document load, and not with pushState. */
  documentId: string;
  isTopFrame: boolean;
  frameUrl: string;
  userAgent?: string;
  events: PageEvent[];
}

export interface PageScriptOptions {
  /** Empty when the ad blocker is off. */
  blockedHosts: string[];
}
