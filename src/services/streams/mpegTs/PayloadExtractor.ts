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

/** Returns, by continuity counter, the header word of a packet that only continues a PES packet of pid. */
function listPlainHeaders(pid: number): Int32Array {
  return Int32Array.from({ length: COUNTER_MASK + 1 }, (_, counter) => {
    const header = Uint8Array.of(
      SYNC_BYTE,
      pid >> 8,
      pid,
      PAYLOAD_FLAG | counter,
    );
    return new Int32Array(header.buffer)[0];
  });
}

/** Joins the payloads of one PID's transport packets, and checks that none is missing. */
export class PayloadExtractor {
  /** The PID's first packet since startSegment. */
  firstPacket?: FirstPacket;
  private expectedCounter?: number;
  /** True when no packet of the PID has come since the segment or its tables started. */
  private canRestart = true;
  private readonly pid: number;
  private readonly plainHeaders: Int32Array;

  constructor(pid: number) {
    this.pid = pid;
    this.plainHeaders = listPlainHeaders(pid);
  }

  startSegment(): void {
    this.firstPacket = undefined;
    this.canRestart = true;
  }

  /**
   * Overwrites packets, because copyWithin is 6 times faster on Hermes than a copy between arrays.
   * Their byteOffset must be a multiple of 4.
   */
  extractPayload(packets: Uint8Array): Payload {
    const { buffer, byteOffset, length: endOffset } = packets;
    const words = new Int32Array(buffer, byteOffset, endOffset >> 2);
    const unitStartOffsets: number[] = [];
    const otherPackets: Uint8Array[] = [];
    let length = 0;
    let offset = 0;
    while (offset < endOffset) {
      const searchOffset = offset;
      offset = this.acceptNextPacket(packets, searchOffset);
      if (offset > searchOffset) {
        otherPackets.push(packets.slice(searchOffset, offset));
      }
      if (offset === endOffset) {
        break;
      }
      if (packets[offset + 1] & UNIT_START_FLAG) {
        unitStartOffsets.push(length);
      }
      const payloadOffset = getPayloadOffset(packets, offset);
      offset += PACKET_LENGTH;
      packets.copyWithin(length, payloadOffset, offset);
      length += offset - payloadOffset;

      const plainCount = this.copyPlainPackets(packets, words, offset, length);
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
   * words views the same bytes as packets, so that a header is compared without a call.
   */
  private copyPlainPackets(
    packets: Uint8Array,
    words: Int32Array,
    offset: number,
    targetOffset: number,
  ): number {
    const { plainHeaders } = this;
    let counter = this.expectedCounter!;
    let source = offset;
    let target = targetOffset;
    while (words[source >> 2] === plainHeaders[counter]) {
      const payloadOffset = source + HEADER_LENGTH;
      source += PACKET_LENGTH;
      packets.copyWithin(target, payloadOffset, source);
      target += MAX_PAYLOAD_LENGTH;
      counter = (counter + 1) & COUNTER_MASK;
    }
    this.expectedCounter = counter;
    return (source - offset) / PACKET_LENGTH;
  }

  /** Returns the offset of the first packet from startOffset that acceptPacket counts, or else packets.length. */
  private acceptNextPacket(packets: Uint8Array, startOffset: number): number {
    let offset = startOffset;
    while (offset < packets.length && !this.acceptPacket(packets, offset)) {
      offset += PACKET_LENGTH;
    }
    return offset;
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
