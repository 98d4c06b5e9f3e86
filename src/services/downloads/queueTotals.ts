import type { DownloadProgress } from '@/types/download';
import { sumBy } from '@/utils/sumBy';

interface QueueTotals {
  /** Bytes per second. */
  speedBps: number;
  /** From 0 to 1; absent when no size is known. */
  fraction?: number;
  /** Absent when no size is known or nothing is arriving. */
  remainingMs?: number;
}

/** A download of unknown size counts only towards speedBps. */
export function sumProgress(progressList: DownloadProgress[]): QueueTotals {
  const speedBps = sumBy(progressList, progress => progress.speedBps);
  const bytesTotal = sumBy(progressList, progress => progress.bytesTotal ?? 0);
  if (bytesTotal === 0) {
    return { speedBps };
  }
  const bytesReceived = sumBy(progressList, progress =>
    progress.bytesTotal ? progress.bytesReceived : 0,
  );
  return {
    speedBps,
    fraction: bytesReceived / bytesTotal,
    remainingMs:
      speedBps > 0
        ? ((bytesTotal - bytesReceived) * 1000) / speedBps
        : undefined,
  };
}
