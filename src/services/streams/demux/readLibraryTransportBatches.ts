import type { MergeContext } from '../mergeContext';
import type { Program } from '../mpegTs/parseProgram';
import { TransportDemuxer } from '../mpegTs/TransportDemuxer';
import { MEDIA_KINDS, type PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { readLibraryBatches } from './readLibraryBatches';

type SegmentGroup = Pick<PacketBatch, 'files' | 'followsIntactSegment'>;

/** Checks files for lost packets, which mediabunny does not, and groups each with those that depend on it. */
async function* readSegmentGroups(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): AsyncGenerator<SegmentGroup> {
  const demuxer = new TransportDemuxer(program);
  let group: SegmentGroup = { files: [], followsIntactSegment: false };
  for (const file of files) {
    await demuxer.checkSegment(file, context);
    const isIndependent =
      (file.hasProgramTables || file.initialization) &&
      demuxer.startsAtRandomAccessPoint();
    if (isIndependent && group.files.length > 0) {
      yield group;
      group = {
        files: [],
        followsIntactSegment: demuxer.followsIntactSegment(),
      };
    }
    group.files.push(file);
  }
  demuxer.assertComplete();
  yield group;
}

/** Demuxes consecutive MPEG-TS segments whose codecs the fast path does not read. */
export async function* readLibraryTransportBatches(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const kinds = MEDIA_KINDS.filter(kind => program[kind]);
  for await (const group of readSegmentGroups(files, program, context)) {
    for await (const batch of readLibraryBatches(group.files, kinds, context)) {
      yield { ...batch, ...group };
    }
  }
}
