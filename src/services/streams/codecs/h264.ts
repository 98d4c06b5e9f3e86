import { findStartCodes } from './findStartCodes';
import type { ScannedFrame, ScanResult } from './frameScanner';
import { joinNalUnits, type NalRange, replaceStartCodes } from './nalUnits';

const START_CODE_LENGTH = 3;
const NAL_TYPE_MASK = 0x1f;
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

interface NalUnit extends NalRange {
  type: number;
  isSlice: boolean;
  /** The first byte of a slice header, or the type of an SEI message. */
  payloadByte: number;
}

export function getNalType(unit: Uint8Array): number {
  return unit[0] & NAL_TYPE_MASK;
}

/** Returns the NAL unit after the start code at offset, without trailing zero bytes. */
function readNalUnit(
  bytes: Uint8Array,
  offset: number,
  nextOffset: number,
): NalUnit {
  const start = offset + START_CODE_LENGTH;
  let end = nextOffset;
  while (bytes[end - 1] === 0) {
    end--;
  }
  const type = bytes[start] & NAL_TYPE_MASK;
  const isSlice = type === NAL_TYPE.slice || type === NAL_TYPE.idrSlice;
  return { start, end, type, isSlice, payloadByte: bytes[start + 1] };
}

/** Returns whether a unit, when it follows a slice, belongs to the next frame (7.4.1.2.3). */
function startsAccessUnit({ type, isSlice, payloadByte }: NalUnit): boolean {
  // The first bit of a slice header is set when first_mb_in_slice is 0.
  return isSlice
    ? payloadByte >= 0x80
    : type >= NAL_TYPE.sei && type <= NAL_TYPE.delimiter;
}

/** Matches the Exp-Golomb codes of first_mb_in_slice 0 with slice_type 2 or 7. */
function isIntraSlice({ isSlice, payloadByte }: NalUnit): boolean {
  return isSlice && (payloadByte >> 4 === 0b1011 || payloadByte === 0b10001000);
}

function marksEntryPoint({ type, payloadByte }: NalUnit): boolean {
  return (
    type === NAL_TYPE.idrSlice ||
    type === NAL_TYPE.sps ||
    (type === NAL_TYPE.sei && payloadByte === RECOVERY_POINT_SEI)
  );
}

function toFrame(
  view: DataView,
  units: NalUnit[],
  offset: number,
): ScannedFrame {
  const data =
    replaceStartCodes(view, units) ??
    joinNalUnits(
      units.map(
        ({ start, end }) =>
          new Uint8Array(view.buffer, view.byteOffset + start, end - start),
      ),
    );
  return {
    offset,
    data,
    isKey: units.some(isIntraSlice) && units.some(marksEntryPoint),
  };
}

/** Finds the access units of an Annex B stream, and converts each to length-prefixed NAL units. Overwrites their bytes. */
export function scanH264Frames(bytes: Uint8Array, isEnd: boolean): ScanResult {
  const frames: ScannedFrame[] = [];
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const offsets = findStartCodes(bytes);
  let frameOffset = offsets[0] ?? 0;
  let units: NalUnit[] = [];
  let hasSlice = false;

  offsets.forEach((offset, index) => {
    const unit = readNalUnit(bytes, offset, offsets[index + 1] ?? bytes.length);
    if (hasSlice && startsAccessUnit(unit)) {
      frames.push(toFrame(view, units, frameOffset));
      frameOffset = offset;
      units = [];
      hasSlice = false;
    }
    if (unit.end > unit.start) {
      units.push(unit);
      hasSlice ||= unit.isSlice;
    }
  });

  if (isEnd && hasSlice) {
    frames.push(toFrame(view, units, frameOffset));
  }
  return { frames, consumedLength: isEnd ? bytes.length : frameOffset };
}
