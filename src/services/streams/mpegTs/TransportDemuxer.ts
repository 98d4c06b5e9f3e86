import type { MediaKind } from '@/types/library';

import { readFileRange } from '../../media/fileRange';
import { DamagedSegmentError, toSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import { MEDIA_KINDS } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import type { Program } from './parseProgram';
import { type FirstPacket, PayloadExtractor } from './PayloadExtractor';
import { type PesFragment, PesParser } from './PesParser';
import { PACKET_LENGTH } from './transportPacket';

/** About 380 kB, which Hermes demuxes within one time slice. */
const CHUNK_LENGTH = 2048 * PACKET_LENGTH;

type DemuxedChunk = Record<MediaKind, PesFragment[]>;

interface StreamReader {
  kind: MediaKind;
  extractor: PayloadExtractor;
  parser: PesParser;
}

/** Splits consecutive MPEG-TS segments into elementary streams, and detects lost packets. */
export class TransportDemuxer {
  private readonly readers: StreamReader[];
  /** The previous and the current segment: a loss at the end of one shows in the next. */
  private recentFiles: SegmentFile[] = [];
  private intactBoundaryCount = 0;
  private readonly brokenBoundaries: SegmentFile[][] = [];

  constructor(program: Program) {
    this.readers = MEDIA_KINDS.flatMap(kind => {
      const stream = program[kind];
      return stream
        ? {
            kind,
            extractor: new PayloadExtractor(stream.pid),
            parser: new PesParser(),
          }
        : [];
    });
  }

  async *readSegment(
    file: SegmentFile,
    context: MergeContext,
  ): AsyncGenerator<DemuxedChunk> {
    this.recentFiles = [...this.recentFiles.slice(-1), file];
    this.readers.forEach(({ extractor }) => extractor.startSegment());
    for (let position = 0; position < file.length; position += CHUNK_LENGTH) {
      await context.yieldIfDue();
      const packets = readFileRange(context.fileSystem, {
        path: file.path,
        offset: file.offset + position,
        length: Math.min(CHUNK_LENGTH, file.length - position),
      });
      yield this.runParser(() => this.demuxChunk(packets));
    }
    this.recordBoundary();
  }

  /** Reads file as readSegment does, and discards its content. */
  async checkSegment(file: SegmentFile, context: MergeContext): Promise<void> {
    const chunks = this.readSegment(file, context);
    let isDone;
    do {
      isDone = (await chunks.next()).done;
    } while (!isDone);
  }

  /** Returns whether the current segment's continuity counters continue those before it. */
  followsIntactSegment(): boolean {
    const statuses = this.listFirstPackets()
      .map(packet => packet.counterStatus)
      .filter(status => status !== 'initial');
    return (
      statuses.length > 0 && statuses.every(status => status === 'consecutive')
    );
  }

  /** Returns whether the current segment starts with new PES packets and, for video, a key frame. */
  startsAtRandomAccessPoint(): boolean {
    return this.readers.every(({ kind, extractor: { firstPacket } }) =>
      kind === 'video'
        ? firstPacket?.isUnitStart && firstPacket.isRandomAccess
        : firstPacket?.isUnitStart !== false,
    );
  }

  /** Calls parse, and reports its failure as damage to the current or the previous segment. */
  runParser<Result>(parse: () => Result): Result {
    try {
      return parse();
    } catch (error) {
      throw toSegmentError(error, this.recentFiles);
    }
  }

  /** Call after the last segment. */
  assertComplete(): void {
    for (const { parser } of this.readers) {
      this.runParser(() => parser.assertPacketComplete());
    }
    // Some packagers never continue the counters; where most do continue, a break is a loss.
    const brokenCount = this.brokenBoundaries.length;
    if (brokenCount > 0 && brokenCount <= this.intactBoundaryCount) {
      throw new DamagedSegmentError(
        `continuity counters break at ${brokenCount} segment boundaries`,
        this.brokenBoundaries.flat(),
      );
    }
  }

  private demuxChunk(packets: Uint8Array): DemuxedChunk {
    const chunk: DemuxedChunk = { video: [], audio: [] };
    let remainingPackets = packets;
    for (const { kind, extractor, parser } of this.readers) {
      const payload = extractor.extractPayload(remainingPackets);
      chunk[kind] = parser.parsePayload(payload);
      remainingPackets = payload.otherPackets;
    }
    return chunk;
  }

  private listFirstPackets(): FirstPacket[] {
    return this.readers.flatMap(({ extractor }) => extractor.firstPacket ?? []);
  }

  private recordBoundary(): void {
    if (this.followsIntactSegment()) {
      this.intactBoundaryCount++;
    }
    if (
      this.listFirstPackets().some(packet => packet.counterStatus === 'broken')
    ) {
      this.brokenBoundaries.push(this.recentFiles);
    }
  }
}
