import type { MediaKind } from '@/types/library';

import { MEDIA_KINDS, type Packet } from '../packets';
import type { MarkedBatch } from './markTimestampJumps';

/** Adds offsetSeconds to the timestamps of packets, and returns where they then end. */
function shiftPackets(packets: Packet[], offsetSeconds: number): number {
  let end = -Infinity;
  for (const packet of packets) {
    packet.timestamp += offsetSeconds;
    end = Math.max(end, packet.timestamp + packet.duration);
  }
  return end;
}

/** Reads one track a batch ahead, and moves its timestamps onto the output's timeline. */
export class TrackCursor {
  /** Undefined at the end of the track. */
  nextBatch?: MarkedBatch;
  /** Added to the track's timestamps in the current section. */
  offsetSeconds = 0;
  /** Where the packets taken so far end in the output. */
  readonly endSeconds: Partial<Record<MediaKind, number>> = {};
  private readonly batches: AsyncGenerator<MarkedBatch>;

  constructor(batches: AsyncGenerator<MarkedBatch>) {
    this.batches = batches;
  }

  getPosition(): number {
    return Math.max(this.endSeconds.video ?? 0, this.endSeconds.audio ?? 0);
  }

  listEndedKinds(): MediaKind[] {
    return this.nextBatch
      ? []
      : MEDIA_KINDS.filter(kind => kind in this.endSeconds);
  }

  async readAhead(): Promise<void> {
    this.nextBatch = (await this.batches.next()).value;
  }

  async takeBatch(): Promise<MarkedBatch> {
    const batch = this.nextBatch!;
    for (const kind of MEDIA_KINDS) {
      if (batch[kind].length > 0) {
        const end = shiftPackets(batch[kind], this.offsetSeconds);
        this.endSeconds[kind] = Math.max(this.endSeconds[kind] ?? end, end);
      }
    }
    await this.readAhead();
    return batch;
  }

  async closeTrack(): Promise<void> {
    await this.batches.return(undefined);
  }
}
