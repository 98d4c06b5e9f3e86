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
