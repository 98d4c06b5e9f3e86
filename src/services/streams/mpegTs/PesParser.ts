import { concatBytes } from '@/utils/concatBytes';

import type { Payload } from './PayloadExtractor';
import { TICKS_PER_SECOND } from './timestamps';

/** The start code, stream id and PES_packet_length, which that length excludes. */
const PREFIX_LENGTH = 6;
const FIXED_HEADER_LENGTH = 9;
const TIMESTAMP_LENGTH = 5;
const PTS_FLAG = 0x80;
const DTS_FLAG = 0x40;

/** Presentation and decode time in seconds. */
export interface PesTime {
  pts: number;
  dts: number;
}

/** Consecutive bytes of an elementary stream. */
export interface PesFragment {
  bytes: Uint8Array;
  /** Applies to the first frame that starts at or after these bytes. */
  time?: PesTime;
}

function readTimestamp(bytes: Uint8Array, offset: number): number {
  const highBits = (bytes[offset] >> 1) & 0x07;
  const lowBits =
    (bytes[offset + 1] << 22) |
    ((bytes[offset + 2] >> 1) << 15) |
    (bytes[offset + 3] << 7) |
    (bytes[offset + 4] >> 1);
  return (highBits * 2 ** 30 + lowBits) / TICKS_PER_SECOND;
}

function readTime(header: Uint8Array): PesTime | undefined {
  if (!(header[7] & PTS_FLAG)) {
    return undefined;
  }
  const pts = readTimestamp(header, FIXED_HEADER_LENGTH);
  const dts =
    header[7] & DTS_FLAG
      ? readTimestamp(header, FIXED_HEADER_LENGTH + TIMESTAMP_LENGTH)
      : pts;
  return { pts, dts };
}

/** Removes the PES headers (ITU-T H.222.0, 2.4.3.6) from a payload that arrives in pieces. */
export class PesParser {
  private hasStarted = false;
  /** The bytes so far of a header that is not complete yet. */
  private partialHeader?: Uint8Array;
  /** What the open packet still lacks; at most 0 when it is complete or states no length. */
  private missingLength = 0;

  parsePayload({ bytes, unitStartOffsets }: Payload): PesFragment[] {
    const continuation = bytes.subarray(0, unitStartOffsets[0]);
    const fragments = this.hasStarted
      ? [this.continuePacket(continuation)]
      : [];
    unitStartOffsets.forEach((offset, index) => {
      this.assertPacketComplete();
      const packet = bytes.subarray(offset, unitStartOffsets[index + 1]);
      fragments.push(this.startPacket(packet));
    });
    return fragments;
  }

  assertPacketComplete(): void {
    if (this.partialHeader || this.missingLength > 0) {
      throw new Error('PES packet is shorter than its header states');
    }
  }

  private continuePacket(bytes: Uint8Array): PesFragment {
    if (this.partialHeader) {
      return this.startPacket(concatBytes([this.partialHeader, bytes]));
    }
    this.missingLength -= bytes.length;
    return { bytes };
  }

  private startPacket(bytes: Uint8Array): PesFragment {
    this.hasStarted = true;
    const headerLength = FIXED_HEADER_LENGTH + (bytes[8] ?? 0);
    this.partialHeader = bytes.length < headerLength ? bytes : undefined;
    if (this.partialHeader) {
      return { bytes: new Uint8Array() };
    }
    if (bytes[0] !== 0 || bytes[1] !== 0 || bytes[2] !== 1) {
      throw new Error('PES packet has no start code');
    }
    const statedLength = PREFIX_LENGTH + ((bytes[4] << 8) | bytes[5]);
    this.missingLength = statedLength - bytes.length;
    return { bytes: bytes.subarray(headerLength), time: readTime(bytes) };
  }
}
