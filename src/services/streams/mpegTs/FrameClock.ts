import type { Packet } from '../packets';
import type { Frame } from './FrameAssembler';
import { unwrapTimestamp } from './timestamps';

/** For a video frame that has no other in its segment to measure against. */
const DEFAULT_INTERVAL_SECONDS = 1 / 30;

/** Returns the decode time per frame from dts, that of frames[index], to the next frame with a time. */
function measureInterval(
  frames: Frame[],
  index: number,
  dts: number,
): number | undefined {
  for (let nextIndex = index + 1; nextIndex < frames.length; nextIndex++) {
    const { time } = frames[nextIndex];
    if (time) {
      const elapsed = unwrapTimestamp(time.dts, dts) - dts;
      return elapsed > 0 ? elapsed / (nextIndex - index) : undefined;
    }
  }
}

/** Makes each packet last until the next is presented, and the last one as long as the shortest. */
function assignDurations(packets: Packet[]): void {
  const presented = [...packets].sort(
    (first, second) => first.timestamp - second.timestamp,
  );
  let shortest = Infinity;
  presented.forEach((packet, index) => {
    const next = presented.at(index + 1);
    packet.duration = next ? next.timestamp - packet.timestamp : shortest;
    shortest = Math.min(shortest, packet.duration);
  });
}

/** Gives each frame of one elementary stream a timestamp and a duration. */
export class FrameClock {
  private nextTimestamp = 0;
  private interval = DEFAULT_INTERVAL_SECONDS;

  /** frames are of one segment, so that no interval is measured across a timestamp jump. */
  toPackets(frames: Frame[]): Packet[] {
    const packets = frames.map(({ data, isKey, time, duration }, index) => {
      this.interval =
        duration ??
        (time && measureInterval(frames, index, time.dts)) ??
        this.interval;
      const timestamp = time
        ? unwrapTimestamp(time.pts, this.nextTimestamp)
        : this.nextTimestamp;
      this.nextTimestamp = timestamp + this.interval;
      return { data, isKey, timestamp, duration: this.interval };
    });
    if (frames.length > 1 && frames[0].duration === undefined) {
      assignDurations(packets);
    }
    return packets;
  }
}
