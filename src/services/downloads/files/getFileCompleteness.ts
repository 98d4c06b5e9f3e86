import { readUint } from '@/services/media/binary';
import {
  identifyContainer,
  SIGNATURE_LENGTH,
} from '@/services/media/mediaSignature';
import {
  type ContainerElement,
  readContainerElements,
} from '@/services/media/readContainerElements';
import type { FileHandle, FileSystem } from '@/types/adapters/fileSystem';

/** Excludes trailing bytes that only resemble an element's header. */
const ELEMENT_TYPE_PATTERN = /^[a-z]{4,}$/i;

type Completeness = 'complete' | 'truncated' | 'unknown';

/** A fragmented MP4 can end after any fragment, and a box of size 0 anywhere. */
function isMp4Complete(handle: FileHandle, boxes: ContainerElement[]): boolean {
  const types = new Set(boxes.map(box => box.type));
  const lastBoxOffset = boxes.at(-2)?.endOffset ?? 0;
  const lastBoxSize = readUint(handle.readBytes(lastBoxOffset, 4), 0, 4);
  return (
    types.has('moov') &&
    types.has('mdat') &&
    !types.has('moof') &&
    lastBoxSize > 0
  );
}

/** Returns what the structure of the file at path proves. Only MP4 and WebM are read. */
export function getFileCompleteness(
  fileSystem: FileSystem,
  path: string,
): Completeness {
  const length = fileSystem.getFileSize(path) ?? 0;
  const handle = fileSystem.openFile(path, 'read');
  try {
    const container = identifyContainer(handle.readBytes(0, SIGNATURE_LENGTH));
    if (container !== 'mp4' && container !== 'webm') {
      return 'unknown';
    }
    const elements = [
      ...readContainerElements(handle, container, { offset: 0, length }),
    ];
    const isTruncated = elements.some(
      ({ type, endOffset }) =>
        endOffset > length && ELEMENT_TYPE_PATTERN.test(type),
    );
    if (isTruncated) {
      return 'truncated';
    }
    const isComplete =
      container === 'mp4'
        ? isMp4Complete(handle, elements)
        : elements.some(
            ({ type, endOffset }) => type === 'Segment' && endOffset === length,
          );
    return isComplete ? 'complete' : 'unknown';
  } finally {
    handle.close();
  }
}
