import { sumBy } from '@/utils/sumBy';

import { readUint } from '../../media/binary';

const DEFAULT_PREFIX_LENGTH = 4;
const LONG_START_CODE = 0x00000001;

/** The offsets of a NAL unit in an Annex B stream, without its start code. */
export interface NalRange {
  start: number;
  end: number;
}

/** Joins NAL units, each after its big-endian length, as MP4 stores them (ISO/IEC 14496-15, 4.3.2). */
export function joinNalUnits(
  units: Uint8Array[],
  prefixLength = DEFAULT_PREFIX_LENGTH,
): Uint8Array {
  const bytes = new Uint8Array(
    sumBy(units, unit => prefixLength + unit.length),
  );
  let offset = 0;
  for (const unit of units) {
    for (let shift = 8 * (prefixLength - 1); shift >= 0; shift -= 8) {
      bytes[offset++] = unit.length >> shift;
    }
    bytes.set(unit, offset);
    offset += unit.length;
  }
  return bytes;
}

/**
 * Gives the result of joinNalUnits without a copy, by overwriting the 4-byte start code before
 * each of ranges in view. Returns undefined when they are separated by anything else.
 */
export function replaceStartCodes(
  view: DataView,
  ranges: NalRange[],
): Uint8Array | undefined {
  const startOffset = ranges[0].start - DEFAULT_PREFIX_LENGTH;
  let offset = startOffset;
  for (const { start, end } of ranges) {
    if (
      offset < 0 ||
      start !== offset + DEFAULT_PREFIX_LENGTH ||
      view.getUint32(offset) !== LONG_START_CODE
    ) {
      return undefined;
    }
    offset = end;
  }
  for (const { start, end } of ranges) {
    view.setUint32(start - DEFAULT_PREFIX_LENGTH, end - start);
  }
  return new Uint8Array(
    view.buffer,
    view.byteOffset + startOffset,
    offset - startOffset,
  );
}

/** Reverses joinNalUnits, for the first maxCount units. */
export function splitNalUnits(
  bytes: Uint8Array,
  prefixLength = DEFAULT_PREFIX_LENGTH,
  maxCount = Infinity,
): Uint8Array[] {
  const units: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length && units.length < maxCount) {
    const start = offset + prefixLength;
    offset = start + readUint(bytes, offset, prefixLength);
    units.push(bytes.subarray(start, offset));
  }
  return units;
}
