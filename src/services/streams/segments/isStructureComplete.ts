import type { FileHandle } from '@/types/adapters/fileSystem';

import {
  type ContainerElement,
  readContainerElements,
} from '../../media/readContainerElements';
import type { MergeContext } from '../mergeContext';
import type { SegmentFile } from './segmentFile';

/** Media data must follow each of these boxes. */
const FRAGMENT_HEADER_TYPES = ['styp', 'moof', 'prft'];

/** Returns whether the MP4 boxes or WebM elements of file end exactly where it ends. */
export async function isStructureComplete(
  handle: FileHandle,
  file: SegmentFile,
  context: MergeContext,
): Promise<boolean> {
  const container = file.container === 'webm' ? 'webm' : 'mp4';
  const endOffset = file.offset + file.length;
  let lastElement: ContainerElement | undefined;
  for (const element of readContainerElements(handle, container, file)) {
    await context.yieldIfDue();
    // The WebM Segment of an initialization segment continues in the media segments.
    if (element.endOffset > endOffset && !file.isInitialization) {
      return false;
    }
    lastElement = element;
  }
  return (
    lastElement?.endOffset === endOffset &&
    !FRAGMENT_HEADER_TYPES.includes(lastElement.type)
  );
}
