import type { Packet } from '../packets';
import type { Frame } from './FrameAssembler';
import { unwrapTimestamp } from './timestamps';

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

/** Gives each frame of one elementary stream a timestamp and a duration. */
export class FrameClock {
  private nextTimestamp = 0;
  private interval = 0;

  /** frames are of one segment, so that no interval is measured across a timestamp jump. */
  toPackets(frames: Frame[]): Packet[] {
    return frames.map((frame, index) => {
      const { data, isKey, time } = frame;
      this.interval =
        frame.duration ??
        (time && measureInterval(frames, index, time.dts)) ??
        this.interval;
      const timestamp = time?.pts ?? this.nextTimestamp;
      this.nextTimestamp = timestamp + this.interval;
      return { data, isKey, timestamp, duration: this.interval };
    });
  }
}
