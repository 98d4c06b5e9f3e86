import { sumBy } from '@/utils/sumBy';

import { readUint } from '../../media/binary';

const DEFAULT_PREFIX_LENGTH = 4;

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
