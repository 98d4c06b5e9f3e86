import { findStartCodes } from './findStartCodes';
import type { ScannedFrame, ScanResult } from './frameScanner';
import { joinNalUnits, replaceStartCodes } from './nalUnits';

const START_CODE_LENGTH = 3;
const RECOVERY_POINT_SEI = 6;

/** ITU-T H.264, table 7-1. */
export const NAL_TYPE = {
  slice: 1,
  idrSlice: 5,
  sei: 6,
  sps: 7,
  pps: 8,
  delimiter: 9,
};

export function getNalType(unit: Uint8Array): number {
  return unit[0] & 0x1f;
}

/** Returns the NAL unit after the start code at offset, without trailing zero bytes. */
function readNalUnit(
  bytes: Uint8Array,
  offset: number,
  nextOffset: number,
): Uint8Array {
  let end = nextOffset;
  while (bytes[end - 1] === 0) {
    end--;
  }
  return bytes.subarray(offset + START_CODE_LENGTH, end);
}

function isSlice(unit: Uint8Array): boolean {
  const type = getNalType(unit);
  return type === NAL_TYPE.slice || type === NAL_TYPE.idrSlice;
}

/** Returns whether unit, when it follows a slice, belongs to the next frame (7.4.1.2.3). */
function startsAccessUnit(unit: Uint8Array): boolean {
  const type = getNalType(unit);
  // The first bit of a slice header is set when first_mb_in_slice is 0.
  return isSlice(unit)
    ? unit[1] >= 0x80
    : type >= NAL_TYPE.sei && type <= NAL_TYPE.delimiter;
}

/** Matches the Exp-Golomb codes of first_mb_in_slice 0 with slice_type 2 or 7. */
function isIntraSlice(unit: Uint8Array): boolean {
  return isSlice(unit) && (unit[1] >> 4 === 0b1011 || unit[1] === 0b10001000);
}

function marksEntryPoint(unit: Uint8Array): boolean {
  const type = getNalType(unit);
  return (
    type === NAL_TYPE.idrSlice ||
    type === NAL_TYPE.sps ||
    (type === NAL_TYPE.sei && unit[1] === RECOVERY_POINT_SEI)
  );
}

function toFrame(units: Uint8Array[], offset: number): ScannedFrame {
  return {
    offset,
    data: replaceStartCodes(units) ?? joinNalUnits(units),
    isKey: units.some(isIntraSlice) && units.some(marksEntryPoint),
  };
}

/** Finds the access units of an Annex B stream, and converts each to length-prefixed NAL units. Overwrites their bytes. */
export function scanH264Frames(bytes: Uint8Array, isEnd: boolean): ScanResult {
  const frames: ScannedFrame[] = [];
  const offsets = findStartCodes(bytes);
  let frameOffset = offsets[0] ?? 0;
  let units: Uint8Array[] = [];
  let hasSlice = false;

  offsets.forEach((offset, index) => {
    const unit = readNalUnit(bytes, offset, offsets[index + 1] ?? bytes.length);
    if (hasSlice && startsAccessUnit(unit)) {
      frames.push(toFrame(units, frameOffset));
      frameOffset = offset;
      units = [];
      hasSlice = false;
    }
    if (unit.length > 0) {
      units.push(unit);
      hasSlice ||= isSlice(unit);
    }
  });

  if (isEnd && hasSlice) {
    frames.push(toFrame(units, frameOffset));
  }
  return { frames, consumedLength: isEnd ? bytes.length : frameOffset };
}
