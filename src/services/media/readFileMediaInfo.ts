import type { FileSystem } from '@/types/adapters/fileSystem';

import { withFileReader } from './byteReader';
import { queryMediaInput } from './queryMediaInput';
import { type MediaDetails, readMediaInfo } from './readMediaInfo';

/** Resolves to undefined when the file at path is no known container. */
export function readFileMediaInfo(
  fileSystem: FileSystem,
  path: string,
): Promise<MediaDetails | undefined> {
  return withFileReader(fileSystem, path, readMediaInfo);
}

/** Returns the encoded front cover, or else the first image, embedded in the file at path. */
export function readCoverArt(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array | undefined> {
  return withFileReader(fileSystem, path, reader =>
    queryMediaInput(reader, async input => {
      const { images = [] } = await input.getMetadataTags();
      const cover = images.find(({ kind }) => kind === 'coverFront');
      return (cover ?? images[0])?.data.slice();
    }),
  );
}
