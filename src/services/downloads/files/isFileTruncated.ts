import {
  identifyContainer,
  SIGNATURE_LENGTH,
} from '@/services/media/mediaSignature';
import { readContainerElements } from '@/services/media/readContainerElements';
import type { FileSystem } from '@/types/adapters/fileSystem';

/** Excludes trailing bytes that only resemble an element's header. */
const ELEMENT_TYPE_PATTERN = /^[a-z]{4,}$/i;

/** True when the file at path is an MP4 or WebM that ends within an element. Other containers state no length. */
export function isFileTruncated(fileSystem: FileSystem, path: string): boolean {
  const length = fileSystem.getFileSize(path) ?? 0;
  const handle = fileSystem.openFile(path, 'read');
  try {
    const container = identifyContainer(handle.readBytes(0, SIGNATURE_LENGTH));
    if (container !== 'mp4' && container !== 'webm') {
      return false;
    }
    const elements = readContainerElements(handle, container, {
      offset: 0,
      length,
    });
    return [...elements].some(
      ({ type, endOffset }) =>
        endOffset > length && ELEMENT_TYPE_PATTERN.test(type),
    );
  } finally {
    handle.close();
  }
}
