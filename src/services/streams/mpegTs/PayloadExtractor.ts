import { concatBytes } from '@/utils/concatBytes';

import { UnsupportedStreamError } from '../UnsupportedStreamError';
import {
  ASSOCIATION_TABLE_PID,
  COUNTER_MASK,
  DISCONTINUITY_FLAG,
  getPayloadOffset,
  HEADER_LENGTH,
  PACKET_LENGTH,
  PAYLOAD_FLAG,
  RANDOM_ACCESS_FLAG,
  readAdaptationFlags,
  readPid,
  SCRAMBLING_MASK,
  SYNC_BYTE,
  UNIT_START_FLAG,
} from './transportPacket';

const MAX_PAYLOAD_LENGTH = PACKET_LENGTH - HEADER_LENGTH;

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
    const unitStartOffsets: number[] = [];
    const otherPackets: Uint8Array[] = [];
    let length = 0;
    for (let offset = 0; offset < packets.length; offset += PACKET_LENGTH) {
      const end = offset + PACKET_LENGTH;
      if (!this.acceptPacket(packets, offset)) {
        otherPackets.push(packets.slice(offset, end));
        continue;
      }
      if (packets[offset + 1] & UNIT_START_FLAG) {
        unitStartOffsets.push(length);
      }
      const payloadOffset = getPayloadOffset(packets, offset);
      packets.copyWithin(length, payloadOffset, end);
      length += end - payloadOffset;

      const plainCount = this.copyPlainPackets(packets, end, length);
      offset += plainCount * PACKET_LENGTH;
      length += plainCount * MAX_PAYLOAD_LENGTH;
    }
    return {
      bytes: packets.subarray(0, length),
      unitStartOffsets,
      otherPackets: concatBytes(otherPackets),
    };
  }

  /**
   * Copies the payloads of the packets from offset that only continue a PES packet, and returns
   * their count. Nine in ten packets do, so this loop sets the speed of the demuxer.
   */
  private copyPlainPackets(
    packets: Uint8Array,
    offset: number,
    targetOffset: number,
  ): number {
    const { buffer, byteOffset, length } = packets;
    const view = new DataView(buffer, byteOffset);
    const plainHeader = (SYNC_BYTE << 24) | (this.pid << 8) | PAYLOAD_FLAG;
    let counter = this.expectedCounter!;
    let source = offset;
    let target = targetOffset;
    while (source < length && view.getInt32(source) === plainHeader + counter) {
      packets.copyWithin(
        target,
        source + HEADER_LENGTH,
        source + PACKET_LENGTH,
      );
      source += PACKET_LENGTH;
      target += MAX_PAYLOAD_LENGTH;
      counter = (counter + 1) & COUNTER_MASK;
    }
    this.expectedCounter = counter;
    return (source - offset) / PACKET_LENGTH;
  }

  /** Returns whether the packet at offset has a payload of this PID, and then counts it. */
  private acceptPacket(packets: Uint8Array, offset: number): boolean {
    if (packets[offset] !== SYNC_BYTE) {
      throw new Error(`expected a sync byte, found ${packets[offset]}`);
    }
    const pid = readPid(packets, offset);
    if (pid !== this.pid || !(packets[offset + 3] & PAYLOAD_FLAG)) {
      this.canRestart ||= pid === ASSOCIATION_TABLE_PID;
      return false;
    }
    const control = packets[offset + 3] & (SCRAMBLING_MASK | COUNTER_MASK);
    if (control !== this.expectedCounter || this.canRestart) {
      this.checkPacket(packets.subarray(offset, offset + PACKET_LENGTH));
    }
    this.expectedCounter = (control + 1) & COUNTER_MASK;
    return true;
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
