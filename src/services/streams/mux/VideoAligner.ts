import type { Packet } from '../packets';
import { JUMP_THRESHOLD_SECONDS } from '../timeline/tolerances';

/** Fits the longest overlap into 5 ms, which is less than one frame. */
const OVERLAP_COMPRESSION = 0.02;

/** Keeps each group of pictures after the one before it, as MP4 requires. */
export class VideoAligner {
  private latestTimestamp = -Infinity;
  private previousGroupEnd = -Infinity;

  /** Moves frames that overlap the previous group to just after it: later frames depend on them. */
  alignPackets(packets: Packet[]): Packet[] {
    for (const packet of packets) {
      if (packet.isKey) {
        this.previousGroupEnd = this.latestTimestamp;
      }
      const overlap = this.previousGroupEnd - packet.timestamp;
      if (overlap >= JUMP_THRESHOLD_SECONDS) {
        throw new Error(`video timestamps run back by ${overlap} s`);
      }
      if (overlap >= 0) {
        packet.timestamp =
          this.previousGroupEnd +
          (JUMP_THRESHOLD_SECONDS - overlap) * OVERLAP_COMPRESSION;
      }
      this.latestTimestamp = Math.max(this.latestTimestamp, packet.timestamp);
    }
    return packets;
  }
}
