/** The part of mpd-parser that the app uses. The package has no declarations. */
declare module 'mpd-parser' {
  /** The attributes of a Representation, merged with those of its ancestors. Times are in seconds. */
  export interface RepresentationAttributes {
    id?: string;
    baseUrl: string;
    mimeType?: string;
    contentType?: string;
    codecs?: string;
    bandwidth?: number;
    width?: number;
    height?: number;
    maxPlayoutRate?: string;
    lang?: string;
    label?: string;
    role: { value?: string };
    periodStart: number | null;
    periodDuration?: number;
    /** mediaPresentationDuration, or 0. */
    sourceDuration: number;
  }

  /** An S element: start time, duration and repeat count. */
  export interface TimelineEntry {
    t?: number;
    d: number;
    r?: number;
  }

  /** The attributes of a SegmentTemplate, SegmentList or SegmentBase. Times are in timescale units. */
  export interface SegmentAddressing {
    media?: string;
    timescale?: number;
    duration?: number;
    presentationTimeOffset?: number;
    startNumber?: number;
    endNumber?: string;
    segmentUrls?: unknown[];
  }

  export interface Representation {
    attributes: RepresentationAttributes;
    segmentInfo: {
      template?: SegmentAddressing;
      list?: SegmentAddressing;
      base?: SegmentAddressing;
      segmentTimeline?: TimelineEntry[];
    };
  }

  export interface Resource {
    /** As written in the manifest; empty when the resource is the BaseURL. */
    uri: string;
    resolvedUri: string;
    byterange?: { offset: number | bigint; length: number | bigint };
  }

  export interface MediaResource extends Resource {
    /** In seconds. */
    duration: number;
    /** The initialization segment. */
    map: Resource;
  }

  export function stringToMpdXml(text: string): Element;

  export function inheritAttributes(
    mpd: Element,
    options: { manifestUri: string },
  ): { representationInfo: Representation[] };

  export function toPlaylists(
    representations: Representation[],
  ): { segments: MediaResource[] }[];
}
