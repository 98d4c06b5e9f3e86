export type MediaKind = 'video' | 'audio';

/** What a media file's container reports about its content. */
export interface MediaInfo {
  kind: MediaKind;
  durationMs: number;
  width?: number;
  height?: number;
}

export interface MediaFile extends MediaInfo {
  id: string;
  /** The display name: 1 to 120 characters, without an extension. */
  name: string;
  /** Relative to the storage root. */
  path: string;
  /** Relative to the storage root. */
  thumbnailPath?: string;
  sizeBytes: number;
  locked: boolean;
  lastPositionMs: number;
  /** ISO 8601. */
  lastPlayedAt?: string;
  /** The track to show during playback; absent when subtitles are off. */
  selectedSubtitleTrackId?: string;
  /** ISO 8601. */
  createdAt: string;
  sourcePageUrl?: string;
  /** True when reconciliation found no file at path. */
  isMissing?: boolean;
  /** True for a record recovered from the disk, until its container has been read. */
  isInfoPending?: boolean;
}

export type SubtitleFormat = 'srt' | 'vtt';

export interface SubtitleTrack {
  id: string;
  mediaFileId: string;
  label: string;
  format: SubtitleFormat;
  /** Relative to the storage root. */
  path: string;
}

/** A media file with the subtitle tracks that belong to it. */
export interface MediaEntry {
  mediaFile: MediaFile;
  subtitleTracks: SubtitleTrack[];
}

export type MediaLayout = 'grid' | 'list';

export type KindFilter = MediaKind | 'all';

export interface SortOrder {
  key: 'date' | 'name' | 'size';
  isDescending: boolean;
}

/** The presentation that the Library and the Locker share. */
export interface ViewOptions {
  layout: MediaLayout;
  sortOrder: SortOrder;
}
