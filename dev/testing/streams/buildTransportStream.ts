const PAYLOAD_LENGTH = 184;
const PROGRAM_MAP_PID = 0x20;
const FIRST_STREAM_PID = 0x30;
/** Neither demuxer checks a table's CRC. */
const CRC = [0, 0, 0, 0];

export const STREAM_TYPE = {
  h264: 0x1b,
  aac: 0x0f,
  timedId3: 0x15,
  encryptedH264: 0xdb,
};

interface PesPacket {
  streamType: number;
  data: Uint8Array;
  /** In seconds. */
  pts?: number;
  dts?: number;
}

function encodeTimestamp(prefix: number, seconds: number): number[] {
  const ticks = Math.round(seconds * 90_000) % 2 ** 33;
  const readBits = (shift: number, count: number): number =>
    Math.floor(ticks / 2 ** shift) % 2 ** count;
  return [
    (prefix << 4) | (readBits(30, 3) << 1) | 1,
    readBits(22, 8),
    (readBits(15, 7) << 1) | 1,
    readBits(7, 8),
    (readBits(0, 7) << 1) | 1,
  ];
}

function encodePesPacket({ streamType, data, pts, dts }: PesPacket): Buffer {
  const times =
    pts === undefined
      ? []
      : [...encodeTimestamp(3, pts), ...encodeTimestamp(1, dts ?? pts)];
  const isVideo = streamType === STREAM_TYPE.h264;
  const length = isVideo ? 0 : 3 + times.length + data.length;
  return Buffer.concat([
    Buffer.of(0, 0, 1, isVideo ? 0xe0 : 0xc0, length >> 8, length),
    Buffer.of(0x80, times.length > 0 ? 0xc0 : 0, times.length, ...times),
    data,
  ]);
}

function encodeSection(tableId: number, content: number[]): Buffer {
  const body = [0, 1, 0xc1, 0, 0, ...content, ...CRC];
  return Buffer.of(0, tableId, 0xb0, body.length, ...body);
}

function encodeTransportPacket(
  pid: number,
  counter: number,
  isUnitStart: boolean,
  payload: Buffer,
): Buffer {
  const stuffing = Buffer.alloc(PAYLOAD_LENGTH - payload.length, 0xff);
  Buffer.of(stuffing.length - 1, 0).copy(stuffing);
  const control = (stuffing.length > 0 ? 0x30 : 0x10) | (counter % 16);
  return Buffer.concat([
    Buffer.of(0x47, isUnitStart ? 0x40 : 0, pid, control),
    stuffing,
    payload,
  ]);
}

/** Muxes pesPackets, in order, into MPEG-TS with layouts that ffmpeg does not produce. */
export function buildTransportStream(
  pesPackets: PesPacket[],
  streamTypes = [...new Set(pesPackets.map(({ streamType }) => streamType))],
): Uint8Array {
  const getPid = (type: number): number =>
    FIRST_STREAM_PID + streamTypes.indexOf(type);
  const programMap = streamTypes.flatMap(type => [
    type,
    0xe0,
    getPid(type),
    0xf0,
    0,
  ]);
  const units: [number, Buffer][] = [
    [0, encodeSection(0, [0, 1, 0xe0, PROGRAM_MAP_PID])],
    [
      PROGRAM_MAP_PID,
      encodeSection(2, [0xe0, FIRST_STREAM_PID, 0xf0, 0, ...programMap]),
    ],
    ...pesPackets.map<[number, Buffer]>(pes => [
      getPid(pes.streamType),
      encodePesPacket(pes),
    ]),
  ];

  const counters: Record<number, number> = {};
  const packets: Buffer[] = [];
  for (const [pid, unit] of units) {
    for (let offset = 0; offset < unit.length; offset += PAYLOAD_LENGTH) {
      counters[pid] ??= 0;
      const payload = unit.subarray(offset, offset + PAYLOAD_LENGTH);
      packets.push(
        encodeTransportPacket(pid, counters[pid]++, offset === 0, payload),
      );
    }
  }
  return new Uint8Array(Buffer.concat(packets));
}
