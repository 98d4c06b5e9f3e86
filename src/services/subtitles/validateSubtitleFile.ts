import type { SubtitleFormat } from '@/types/library';

import { SubtitleFileError } from './SubtitleFileError';

export const MAX_SUBTITLE_BYTES = 2 * 1024 * 1024;

const FORMATS: SubtitleFormat[] = ['srt', 'vtt'];

/** Returns the format of the file's extension. Throws SubtitleFileError for another type or an excessive size. */
export function validateSubtitleFile({
  name,
  sizeBytes,
}: {
  name: string;
  sizeBytes: number;
}): SubtitleFormat {
  const format = FORMATS.find(extension =>
    name.toLowerCase().endsWith(`.${extension}`),
  );
  if (!format) {
    throw new SubtitleFileError(
      'unsupported_type',
      `name "${name}": expected the extension .srt or .vtt`,
    );
  }
  if (sizeBytes > MAX_SUBTITLE_BYTES) {
    throw new SubtitleFileError(
      'too_large',
      `sizeBytes ${sizeBytes}: expected at most ${MAX_SUBTITLE_BYTES}`,
    );
  }
  return format;
}
