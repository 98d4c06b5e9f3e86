import { concatBytes } from '@/utils/concatBytes';
import { sumBy } from '@/utils/sumBy';

import { readUint } from '../../media/binary';
import type { Packet, PacketBatch, VideoFormat } from '../packets';
import { getNalType, NAL_TYPE } from './h264';
import { joinNalUnits, splitNalUnits } from './nalUnits';

/** The size of a parameter set's length field within a configuration record. */
const RECORD_PREFIX_LENGTH = 2;

/** Builds an AVCDecoderConfigurationRecord (ISO/IEC 14496-15, 5.3.3.1) from the parameter sets in packets. */
export function buildAvcRecord(packets: Packet[]): Uint8Array | undefined {
  const units = packets.flatMap(({ data }) => splitNalUnits(data));
  const spsUnits = units.filter(unit => getNalType(unit) === NAL_TYPE.sps);
  const ppsUnits = units.filter(unit => getNalType(unit) === NAL_TYPE.pps);
  if (spsUnits.length === 0 || ppsUnits.length === 0) {
    return undefined;
  }
  const profileAndLevel = spsUnits[0].subarray(1, 4);
  return concatBytes([
    Uint8Array.of(1, ...profileAndLevel, 0xff, 0xe0 | spsUnits.length),
    joinNalUnits(spsUnits, RECORD_PREFIX_LENGTH),
    Uint8Array.of(ppsUnits.length),
    joinNalUnits(ppsUnits, RECORD_PREFIX_LENGTH),
  ]);
}

function readUnitArray(
  record: Uint8Array,
  offset: number,
  count: number,
): { units: Uint8Array[]; end: number } {
  const units = splitNalUnits(
    record.subarray(offset),
    RECORD_PREFIX_LENGTH,
    count,
  );
  const length = sumBy(units, unit => RECORD_PREFIX_LENGTH + unit.length);
  return { units, end: offset + length };
}

function listAvcParameterSets(record: Uint8Array): Uint8Array[] {
  const sps = readUnitArray(record, 6, record[5] & 0x1f);
  const pps = readUnitArray(record, sps.end + 1, record[sps.end]);
  return [...sps.units, ...pps.units];
}

/** ISO/IEC 14496-15, 8.3.3.1. */
function listHevcParameterSets(record: Uint8Array): Uint8Array[] {
  const units: Uint8Array[] = [];
  let offset = 23;
  for (let arrayIndex = 0; arrayIndex < record[22]; arrayIndex++) {
    const array = readUnitArray(
      record,
      offset + 3,
      readUint(record, offset + 1, 2),
    );
    units.push(...array.units);
    offset = array.end;
  }
  return units;
}

/** Returns the size of the length before each NAL unit; undefined for Annex B and other codecs. */
export function getNalPrefixLength({
  codec,
  config,
}: VideoFormat): number | undefined {
  if (!config.description || (codec !== 'avc' && codec !== 'hevc')) {
    return undefined;
  }
  return (config.description[codec === 'avc' ? 4 : 21] & 0x03) + 1;
}

/**
 * Copies the format's parameter sets into each key frame. The file has one sample description,
 * so this is how a decoder learns of another resolution, also after a seek.
 */
export function inlineParameterSets(batch: PacketBatch): PacketBatch {
  const format = batch.formats.video;
  const record = format?.config.description;
  const prefixLength = format && getNalPrefixLength(format);
  if (!record || !prefixLength) {
    return batch;
  }
  const parameterSets = joinNalUnits(
    format.codec === 'avc'
      ? listAvcParameterSets(record)
      : listHevcParameterSets(record),
    prefixLength,
  );
  const video = batch.video.map(packet =>
    packet.isKey
      ? { ...packet, data: concatBytes([parameterSets, packet.data]) }
      : packet,
  );
  return { ...batch, video };
}
