import type { FileSystem } from '@/types/adapters/fileSystem';
import type { FrameExtractor } from '@/types/adapters/library';
import type { MediaInfo } from '@/types/library';

import { readCoverArt } from '../media/readFileMediaInfo';

const THUMBNAIL_MAX_SIZE = 720;

/** Videos often open on black or on a logo, so the frame is taken a little later. */
const FRAME_POSITION_FRACTION = 0.1;
const MAX_FRAME_TIME_MS = 60_000;

export interface ThumbnailAdapters {
  fileSystem: FileSystem;
  frameExtractor: FrameExtractor;
}

interface ThumbnailRequest {
  mediaPath: string;
  info: MediaInfo;
  /** The page's artwork, for media that yields no picture itself. */
  artworkPath?: string;
  outputPath: string;
}

async function saveEmbeddedPicture(
  { fileSystem, frameExtractor }: ThumbnailAdapters,
  { mediaPath, info, outputPath }: ThumbnailRequest,
): Promise<void> {
  if (info.kind === 'video') {
    const timeMs = Math.round(info.durationMs * FRAME_POSITION_FRACTION);
    await frameExtractor.saveFrame({
      videoPath: mediaPath,
      timeMs: Math.min(timeMs, MAX_FRAME_TIME_MS),
      maxSize: THUMBNAIL_MAX_SIZE,
      outputPath,
    });
    return;
  }
  const coverArt = await readCoverArt(fileSystem, mediaPath);
  if (!coverArt) {
    throw new Error(`no cover art in "${mediaPath}"`);
  }
  fileSystem.writeFile(outputPath, coverArt);
}

/** Saves a video frame or audio cover art, or else the artwork. Resolves to whether one was saved. */
export async function saveThumbnail(
  adapters: ThumbnailAdapters,
  request: ThumbnailRequest,
): Promise<boolean> {
  const { fileSystem } = adapters;
  const { artworkPath, outputPath } = request;
  const attempts = [() => saveEmbeddedPicture(adapters, request)];
  if (artworkPath) {
    attempts.push(() => fileSystem.copyFile(artworkPath, outputPath));
  }
  for (const savePicture of attempts) {
    try {
      await savePicture();
      return true;
    } catch {
      fileSystem.deletePath(outputPath);
    }
  }
  return false;
}
