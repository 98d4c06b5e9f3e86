import type { MergeContext } from '../mergeContext';
import type { Program } from '../mpegTs/parseProgram';
import { TransportDemuxer } from '../mpegTs/TransportDemuxer';
import { MEDIA_KINDS, type PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { readLibraryBatches } from './readLibraryBatches';

type SegmentGroup = Pick<PacketBatch, 'files' | 'followsIntactSegment'>;

/** Checks files for lost packets, which mediabunny does not, and groups each with those that depend on it. */
async function listSegmentGroups(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): Promise<SegmentGroup[]> {
  const demuxer = new TransportDemuxer(program);
  const groups: SegmentGroup[] = [];
  for (const file of files) {
    await demuxer.checkSegment(file, context);
    const hasTables = file.hasProgramTables || file.initialization;
    const openGroup = groups.at(-1);
    if (openGroup && !(hasTables && demuxer.startsAtRandomAccessPoint())) {
      openGroup.files.push(file);
    } else {
      groups.push({
        files: [file],
        followsIntactSegment: demuxer.followsIntactSegment(),
      });
    }
  }
  demuxer.assertComplete();
  return groups;
}

/** Demuxes consecutive MPEG-TS segments whose codecs the fast path does not read. */
export async function* readLibraryTransportBatches(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const kinds = MEDIA_KINDS.filter(kind => program[kind]);
  for (const group of await listSegmentGroups(files, program, context)) {
    for await (const batch of readLibraryBatches(group.files, kinds, context)) {
      yield { ...batch, ...group };
    }
  }
}
