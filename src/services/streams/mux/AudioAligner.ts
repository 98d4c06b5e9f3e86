import { getSilentFrame, type SilentFrame } from '../codecs/aac';
import type { AudioFormat, Packet } from '../packets';

/** Timestamp jitter up to this much is ignored. */
const MAX_DRIFT_SECONDS = 0.02;
const MAX_OVERLAP_SECONDS = 1;

/**
 * Makes audio frames follow each other without gaps or overlaps. Players decode audio back to back,
 * so a gap left in the timestamps would make the sound run ahead of the picture.
 */
export class AudioAligner {
  private endSeconds?: number;
  private latestSourceTimestamp = -Infinity;
  private readonly silentFrame?: SilentFrame;

  constructor(format: AudioFormat) {
    this.silentFrame = getSilentFrame(format);
  }

  /** Returns packets without repeated frames, and with silence in their gaps where the codec allows. */
  alignPackets(packets: Packet[]): Packet[] {
    const aligned: Packet[] = [];
    for (const packet of packets) {
      const duration = this.silentFrame?.duration ?? packet.duration;
      const tolerance = Math.max(MAX_DRIFT_SECONDS, duration / 2);
      const drift = packet.timestamp - (this.endSeconds ?? packet.timestamp);
      this.assertInOrder(packet);
      if (drift < -tolerance) {
        continue;
      }
      if (drift > tolerance) {
        this.fillSilence(packet.timestamp).forEach(frame =>
          aligned.push(frame),
        );
      }
      if (this.silentFrame) {
        packet.timestamp = this.endSeconds ?? packet.timestamp;
      }
      this.endSeconds = packet.timestamp + duration;
      aligned.push(packet);
    }
    return aligned;
  }

  /** Returns the silent frames from the last packet to untilSeconds; none when the codec has no such frame. */
  fillSilence(untilSeconds: number): Packet[] {
    const start = this.endSeconds ?? 0;
    if (!this.silentFrame || untilSeconds <= start) {
      return [];
    }
    const { data, duration } = this.silentFrame;
    const count = Math.round((untilSeconds - start) / duration);
    this.endSeconds = start + count * duration;
    return Array.from({ length: count }, (_, index) => ({
      data,
      isKey: true,
      timestamp: start + index * duration,
      duration,
    }));
  }

  private assertInOrder({ timestamp }: Packet): void {
    const overlap = this.latestSourceTimestamp - timestamp;
    if (overlap > MAX_OVERLAP_SECONDS) {
      throw new Error(`audio timestamps run back by ${overlap} s`);
    }
    this.latestSourceTimestamp = Math.max(
      this.latestSourceTimestamp,
      timestamp,
    );
  }
}
