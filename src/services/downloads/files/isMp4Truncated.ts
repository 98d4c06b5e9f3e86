import { readAscii, readUint } from '@/services/streams/segments/binary';
import { readFileRange } from '@/services/streams/segments/segmentFile';
import type { FileSystem } from '@/types/adapters/fileSystem';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const BOX_TYPE_PATTERN = /^[a-z]{4}$/;

/** True when the file at path is an MP4 that ends within a top-level box (ISO/IEC 14496-12, 4.2). */
export function isMp4Truncated(fileSystem: FileSystem, path: string): boolean {
  const sizeBytes = fileSystem.getFileSize(path) ?? 0;
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTES <= sizeBytes) {
    const header = readFileRange(fileSystem, {
      path,
      offset,
      length: LARGE_BOX_HEADER_BYTES,
    });
    const boxType = readAscii(header, 4, 4);
    const shortSize = readUint(header, 0, 4);
    const boxSize = shortSize === 1 ? readUint(header, 8, 8) : shortSize;
    const isBox =
      offset === 0 ? boxType === 'ftyp' : BOX_TYPE_PATTERN.test(boxType);
    if (!isBox || boxSize < BOX_HEADER_BYTES) {
      return false;
    }
    offset += boxSize;
  }
  return offset > sizeBytes;
}
