import { concatBytes } from '@/utils/concatBytes';

import type { FrameScanner, ScannedFrame } from '../codecs/frameScanner';
import { joinInPlace } from './joinInPlace';
import type { PesFragment, PesTime } from './PesParser';

/** Far above any real frame; it bounds the time spent on data without frame boundaries. */
const MAX_FRAME_LENGTH = 8_000_000;

/** The rest of the pending frame, and the PES packet that shows where that frame ends. */
const LEADING_FRAGMENT_COUNT = 2;

export interface Frame extends ScannedFrame {
  /** Absent when the frame shares a PES packet with the frame before it. */
  time?: PesTime;
}

interface TimeMarker {
  offset: number;
  time: PesTime;
}

/** Cuts an elementary stream into frames, wherever its PES packets and segments end. */
export class FrameAssembler {
  private pendingBytes: Uint8Array = new Uint8Array();
  private pendingMarkers: TimeMarker[] = [];
  private readonly scanFrames: FrameScanner;

  constructor(scanFrames: FrameScanner) {
    this.scanFrames = scanFrames;
  }

  hasPendingFrame(): boolean {
    return this.pendingBytes.length > 0;
  }

  /** Returns the frames that fragments complete. Overwrites the payload that they were parsed from. */
  appendFragments(fragments: PesFragment[]): Frame[] {
    this.pendingMarkers.push(...this.listMarkers(fragments));
    const parts = fragments.map(({ bytes }) => bytes);
    // Copying the leading parts frees the space that joinInPlace needs for the pending bytes.
    const leadingParts = parts.splice(0, LEADING_FRAGMENT_COUNT);
    const frames = this.cutFrames(
      concatBytes([this.pendingBytes, ...leadingParts]),
    );
    return parts.length > 0
      ? frames.concat(this.cutFrames(joinInPlace(this.pendingBytes, parts)))
      : frames;
  }

  /** Returns the frames that the end of the stream completes. */
  flushFrames(): Frame[] {
    return this.cutFrames(this.pendingBytes.slice(), true);
  }

  /** bytes must begin with pendingBytes, at the start of their buffer. */
  private cutFrames(bytes: Uint8Array, isEnd = false): Frame[] {
    const markers = this.pendingMarkers;
    const { frames, consumedLength } = this.scanFrames(bytes, isEnd);

    let markerIndex = 0;
    frames.forEach((frame: Frame) => {
      while (markers[markerIndex]?.offset <= frame.offset) {
        frame.time = markers[markerIndex++].time;
      }
    });

    this.pendingBytes = bytes.subarray(consumedLength);
    this.pendingMarkers = markers
      .slice(markerIndex)
      .map(({ offset, time }) => ({ offset: offset - consumedLength, time }));
    if (this.pendingBytes.length > MAX_FRAME_LENGTH) {
      throw new Error(`no frame ends within ${MAX_FRAME_LENGTH} bytes`);
    }
    return frames;
  }

  private listMarkers(fragments: PesFragment[]): TimeMarker[] {
    const markers: TimeMarker[] = [];
    let offset = this.pendingBytes.length;
    for (const { bytes, time } of fragments) {
      if (time) {
        markers.push({ offset, time });
      }
      offset += bytes.length;
    }
    return markers;
  }
}
