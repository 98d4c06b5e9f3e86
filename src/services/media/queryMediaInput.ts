import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  type InputFormat,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';

import type { ByteReader } from './byteReader';

// mediabunny logs every track and box that it skips; what the app must know, it throws.
Logging.level = LogLevel.Silent;

/** The containers that the app reads, with their file extensions. */
export const EXTENSION_BY_FORMAT = new Map<InputFormat, string>([
  [MP4, 'mp4'],
  [QTFF, 'mov'],
  [WEBM, 'webm'],
  [MATROSKA, 'mkv'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MPEG_TS, 'ts'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

/**
 * Runs query on the container that reader holds. Resolves to undefined when the container
 * is unknown or damaged, and rejects only with an error that reader threw.
 */
export async function queryMediaInput<Result>(
  reader: ByteReader,
  query: (input: Input) => Promise<Result>,
): Promise<Result | undefined> {
  let readError: unknown;
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    async read(start, end) {
      try {
        return await reader.readBytes(start, end - start);
      } catch (error) {
        readError = error;
        throw error;
      }
    },
    prefetchProfile: reader.isRemote ? 'none' : 'fileSystem',
    // A failed prefetch is read again, and fails the query, if its bytes are needed.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: [...EXTENSION_BY_FORMAT.keys()] });

  try {
    return await query(input);
  } catch {
    if (readError) {
      throw readError;
    }
    return undefined;
  } finally {
    input.dispose();
  }
}
