import fc from 'fast-check';

import { concatBytes } from '@/utils/concatBytes';

import { PayloadExtractor } from './PayloadExtractor';
import {
  COUNTER_MASK,
  HEADER_LENGTH,
  PACKET_LENGTH,
  PAYLOAD_FLAG,
  readPid,
  SYNC_BYTE,
} from './transportPacket';

const PID = 0x1fe1;
const pidSequences = fc.array(fc.constantFrom(PID, PID, 0x00e1, 0x1f00), {
  maxLength: 60,
  size: 'max',
});

function buildPacket(pid, counter) {
  const packet = new Uint8Array(PACKET_LENGTH).fill(counter);
  packet.set([
    SYNC_BYTE,
    pid >> 8,
    pid,
    PAYLOAD_FLAG | (counter & COUNTER_MASK),
  ]);
  return packet;
}

/** Returns one packet for each of pids, with consecutive counters for each PID. */
const buildPackets = pids =>
  pids.map((pid, index) =>
    buildPacket(
      pid,
      pids.slice(0, index).filter(other => other === pid).length,
    ),
  );

const extractPayload = packets =>
  new PayloadExtractor(PID).extractPayload(concatBytes(packets));

it('joins the payloads of its PID wherever other packets lie between them', () => {
  fc.assert(
    fc.property(pidSequences.map(buildPackets), packets => {
      const expectedPayloads = packets
        .filter(packet => readPid(packet, 0) === PID)
        .map(packet => packet.subarray(HEADER_LENGTH));

      expect(extractPayload(packets).bytes).toEqual(
        concatBytes(expectedPayloads),
      );
    }),
    { seed: 1 },
  );
});

it('returns the packets of other PIDs unchanged and in order', () => {
  fc.assert(
    fc.property(pidSequences.map(buildPackets), packets => {
      const expectedPackets = packets.filter(
        packet => readPid(packet, 0) !== PID,
      );

      expect(extractPayload(packets).otherPackets).toEqual(
        concatBytes(expectedPackets),
      );
    }),
    { seed: 1 },
  );
});

it('throws when the continuity counter skips a value', () => {
  const packets = [0, 1, 3].map(counter => buildPacket(PID, counter));

  expect(() => extractPayload(packets)).toThrow('are missing');
});
