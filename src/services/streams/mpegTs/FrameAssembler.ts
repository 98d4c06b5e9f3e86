import { concatBytes } from '@/utils/concatBytes';

import type { FrameScanner, ScannedFrame } from '../codecs/frameScanner';
import type { PesFragment, PesTime } from './PesParser';

/** Far above any real frame; it bounds the time spent on data without frame boundaries. */
const MAX_FRAME_LENGTH = 8_000_000;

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

  /** Returns the frames that fragments complete; with isEnd, also the last one. */
  appendFragments(fragments: PesFragment[], isEnd = false): Frame[] {
    const markers = [...this.pendingMarkers, ...this.listMarkers(fragments)];
    const bytes = concatBytes([
      this.pendingBytes,
      ...fragments.map(fragment => fragment.bytes),
    ]);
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
