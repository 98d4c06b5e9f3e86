import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaInfo, MediaKind } from '@/types/library';

import { readFileMediaInfo } from '../media/readFileMediaInfo';

const AUDIO_EXTENSIONS = ['aac', 'flac', 'm4a', 'mp3', 'ogg', 'opus', 'wav'];

export function inferMediaKind(extension: string): MediaKind {
  return AUDIO_EXTENSIONS.includes(extension) ? 'audio' : 'video';
}

/** Reads the container at path; fallbackInfo supplies what it does not report. */
export async function resolveMediaInfo(
  fileSystem: FileSystem,
  path: string,
  fallbackInfo: MediaInfo,
): Promise<MediaInfo> {
  const details = await readFileMediaInfo(fileSystem, path).catch(
    () => undefined,
  );
  const { kind, durationMs, width, height } = details ?? fallbackInfo;
  return {
    kind,
    durationMs: durationMs || fallbackInfo.durationMs,
    width,
    height,
  };
}
