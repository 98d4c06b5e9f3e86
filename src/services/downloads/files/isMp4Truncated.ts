import type { FileSystem } from '@/types/adapters/fileSystem';

import { readByteRange } from '../readByteRange';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const BOX_TYPE_PATTERN = /^[a-z]{4}$/;

/** True when the file at path is an MP4 that ends within a top-level box (ISO/IEC 14496-12, 4.2). */
export function isMp4Truncated(fileSystem: FileSystem, path: string): boolean {
  const sizeBytes = fileSystem.getFileSize(path) ?? 0;
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTES <= sizeBytes) {
    const header = readByteRange(fileSystem, path, {
      offset,
      length: LARGE_BOX_HEADER_BYTES,
    });
    const view = new DataView(header.buffer, header.byteOffset);
    const boxType = String.fromCharCode(...header.subarray(4, 8));
    const boxSize =
      view.getUint32(0) === 1
        ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
        : view.getUint32(0);
    const isBox =
      offset === 0 ? boxType === 'ftyp' : BOX_TYPE_PATTERN.test(boxType);
    if (!isBox || boxSize < BOX_HEADER_BYTES) {
      return false;
    }
    offset += boxSize;
  }
  return offset > sizeBytes;
}
