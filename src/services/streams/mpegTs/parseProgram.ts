import type { MediaKind } from '@/types/library';
import { concatBytes } from '@/utils/concatBytes';

import { readUint } from '../../media/binary';
import { classifyStream, type StreamHandling } from './classifyStream';
import {
  ASSOCIATION_TABLE_PID,
  getPayloadOffset,
  PACKET_LENGTH,
  readPid,
  UNIT_START_FLAG,
} from './transportPacket';

const PID_MASK = 0x1fff;
const LENGTH_MASK = 0x0fff;
const CRC_LENGTH = 4;
/** A section has at most 1024 bytes. */
const MAX_SECTION_PACKET_COUNT = 7;

export interface ElementaryStream {
  pid: number;
  handling: StreamHandling;
}

/** The video and audio stream to save from a transport stream. */
export type Program = Partial<Record<MediaKind, ElementaryStream>>;

/** Returns the first complete section on pid, without its CRC. */
function findSection(bytes: Uint8Array, pid: number): Uint8Array | undefined {
  const payloads: Uint8Array[] = [];
  for (
    let offset = 0;
    offset < bytes.length && payloads.length < MAX_SECTION_PACKET_COUNT;
    offset += PACKET_LENGTH
  ) {
    const hasStarted =
      payloads.length > 0 || bytes[offset + 1] & UNIT_START_FLAG;
    if (hasStarted && readPid(bytes, offset) === pid) {
      const end = offset + PACKET_LENGTH;
      payloads.push(bytes.subarray(getPayloadOffset(bytes, offset), end));
    }
  }
  const payload = concatBytes(payloads);
  const section = payload.subarray(1 + payload[0]);
  const length = 3 + (readUint(section, 1, 2) & LENGTH_MASK);
  return length <= section.length
    ? section.subarray(0, length - CRC_LENGTH)
    : undefined;
}

/** ITU-T H.222.0, 2.4.4.3. Program number 0 is the network table. */
function findProgramMap(bytes: Uint8Array): Uint8Array | undefined {
  const table = findSection(bytes, ASSOCIATION_TABLE_PID);
  for (let offset = 8; table && offset < table.length; offset += 4) {
    if (readUint(table, offset, 2) !== 0) {
      return findSection(bytes, readUint(table, offset + 2, 2) & PID_MASK);
    }
  }
}

/** Reads the first program's map (ITU-T H.222.0, 2.4.4.8); undefined when bytes hold none. */
export function parseProgram(bytes: Uint8Array): Program | undefined {
  const table = findProgramMap(bytes);
  if (!table) {
    return undefined;
  }
  const program: Program = {};
  let offset = 12 + (readUint(table, 10, 2) & LENGTH_MASK);
  while (offset < table.length) {
    const pid = readUint(table, offset + 1, 2) & PID_MASK;
    const end = offset + 5 + (readUint(table, offset + 3, 2) & LENGTH_MASK);
    const stream = classifyStream(
      table[offset],
      table.subarray(offset + 5, end),
    );
    const selected = stream && program[stream.kind];
    if (stream && (!selected || selected.handling === 'unsupported_codec')) {
      program[stream.kind] = { pid, handling: stream.handling };
    }
    offset = end;
  }
  return program;
}
