import { concatBytes } from '@/utils/concatBytes';

import { UnsupportedStreamError } from '../UnsupportedStreamError';
import {
  ASSOCIATION_TABLE_PID,
  COUNTER_MASK,
  DISCONTINUITY_FLAG,
  getPayloadOffset,
  PACKET_LENGTH,
  PAYLOAD_FLAG,
  RANDOM_ACCESS_FLAG,
  readAdaptationFlags,
  readPid,
  SCRAMBLING_MASK,
  SYNC_BYTE,
  UNIT_START_FLAG,
} from './transportPacket';

/** How a packet's continuity counter relates to that of the packet before it. */
export type CounterStatus = 'initial' | 'consecutive' | 'restarted' | 'broken';

export interface FirstPacket {
  counterStatus: CounterStatus;
  isUnitStart: boolean;
  isRandomAccess: boolean;
}

export interface Payload {
  bytes: Uint8Array;
  /** Where PES packets start in bytes. */
  unitStartOffsets: number[];
  /** The transport packets of all other PIDs. */
  otherPackets: Uint8Array;
}

/** Joins the payloads of one PID's transport packets, and checks that none is missing. */
export class PayloadExtractor {
  /** The PID's first packet since startSegment. */
  firstPacket?: FirstPacket;
  private expectedCounter?: number;
  /** True when no packet of the PID has come since the segment or its tables started. */
  private canRestart = true;
  private readonly pid: number;

  constructor(pid: number) {
    this.pid = pid;
  }

  startSegment(): void {
    this.firstPacket = undefined;
    this.canRestart = true;
  }

  /** Overwrites packets, because copyWithin is 6 times faster on Hermes than a copy between arrays. */
  extractPayload(packets: Uint8Array): Payload {
    const { pid } = this;
    const unitStartOffsets: number[] = [];
    const otherPackets: Uint8Array[] = [];
    let length = 0;
    for (
      let offset = 0, end = packets.length;
      offset < end;
      offset += PACKET_LENGTH
    ) {
      if (packets[offset] !== SYNC_BYTE) {
        throw new Error(`expected a sync byte, found ${packets[offset]}`);
      }
      const packetPid = readPid(packets, offset);
      if (packetPid !== pid || !(packets[offset + 3] & PAYLOAD_FLAG)) {
        this.canRestart ||= packetPid === ASSOCIATION_TABLE_PID;
        otherPackets.push(packets.slice(offset, offset + PACKET_LENGTH));
        continue;
      }
      const control = packets[offset + 3] & (SCRAMBLING_MASK | COUNTER_MASK);
      if (control !== this.expectedCounter || this.canRestart) {
        this.checkPacket(packets.subarray(offset, offset + PACKET_LENGTH));
      }
      this.expectedCounter = (control + 1) & COUNTER_MASK;

      if (packets[offset + 1] & UNIT_START_FLAG) {
        unitStartOffsets.push(length);
      }
      const payloadOffset = getPayloadOffset(packets, offset);
      packets.copyWithin(length, payloadOffset, offset + PACKET_LENGTH);
      length += offset + PACKET_LENGTH - payloadOffset;
    }
    return {
      bytes: packets.subarray(0, length),
      unitStartOffsets,
      otherPackets: concatBytes(otherPackets),
    };
  }

  /** Records a segment's first packet; throws when a later one follows a loss. */
  private checkPacket(packet: Uint8Array): void {
    if (packet[3] & SCRAMBLING_MASK) {
      throw new UnsupportedStreamError(
        'encrypted',
        `PID ${this.pid} is scrambled`,
      );
    }
    const counterStatus = this.getCounterStatus(packet);
    if (this.firstPacket && counterStatus === 'broken') {
      throw new Error(`transport packets of PID ${this.pid} are missing`);
    }
    this.canRestart = false;
    this.firstPacket ??= {
      counterStatus,
      isUnitStart: Boolean(packet[1] & UNIT_START_FLAG),
      isRandomAccess: Boolean(
        readAdaptationFlags(packet, 0) & RANDOM_ACCESS_FLAG,
      ),
    };
  }

  private getCounterStatus(packet: Uint8Array): CounterStatus {
    const counter = packet[3] & COUNTER_MASK;
    if (this.expectedCounter === undefined) {
      return 'initial';
    }
    if (counter === this.expectedCounter) {
      return 'consecutive';
    }
    // A muxer counts from 0 or 1 when it starts.
    const isRestart =
      (this.canRestart && counter <= 1 && packet[1] & UNIT_START_FLAG) ||
      readAdaptationFlags(packet, 0) & DISCONTINUITY_FLAG;
    return isRestart ? 'restarted' : 'broken';
  }
}
