import type { MediaInfo } from '../library';

export interface FrameRequest {
  videoPath: string;
  timeMs: number;
  /** The limit in pixels for the width and for the height. */
  maxSize: number;
  outputPath: string;
}

export interface FrameExtractor {
  /** Saves one frame as a JPEG. Rejects when the video cannot be decoded. */
  saveFrame(request: FrameRequest): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. On Android the receiving app may open the file later. */
  shareFile(path: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's own copy, if it made one. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Resolves to undefined when the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}

/** What the picker reports about a video in the gallery. */
export interface GalleryOriginal {
  assetId?: string;
  fileName?: string;
  sizeBytes?: number;
}

export interface PickedVideo {
  /** The app's copy. */
  path: string;
  info: Partial<MediaInfo>;
  original: GalleryOriginal;
}

export interface Gallery {
  /** Copies the chosen videos into outputDirectory; resolves to none when the user cancels. */
  pickVideos(outputDirectory: string): Promise<PickedVideo[]>;
  /** Resolves to the count of deleted originals. Rejects when the user declines the system's prompt. */
  deleteOriginals(originals: GalleryOriginal[]): Promise<number>;
  /** Deletes copies that a failed or killed pickVideos left in the cache. */
  clearPickerCache(): void;
}

export interface LibraryAdapters {
  frameExtractor: FrameExtractor;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  gallery: Gallery;
}
