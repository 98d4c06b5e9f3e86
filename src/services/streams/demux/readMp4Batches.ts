import type { MediaKind } from '@/types/library';

import type { MergeContext } from '../mergeContext';
import type { PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { openInput } from './openInput';
import {
  type ParsedInitialization,
  readLibraryBatches,
} from './readLibraryBatches';

/** Demuxes MP4 segments that share one initialization segment, without parsing it again for each. */
export async function* readMp4Batches(
  files: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const { initialization } = files[0];
  const input = initialization && openInput([initialization], context);
  let parsed: ParsedInitialization | undefined;
  try {
    for (const file of files) {
      const batches = readLibraryBatches(
        [file],
        kinds,
        context,
        file.isFragment ? parsed : undefined,
      );
      for await (const batch of batches) {
        // The formats come from the first segment, because some codecs state part of theirs in a packet.
        parsed ??= input && { input, formats: batch.formats };
        yield batch;
      }
    }
  } finally {
    input?.dispose();
  }
}
