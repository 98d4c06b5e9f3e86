import type { DownloadProgress } from '@/types/download';
import { sumBy } from '@/utils/sumBy';

export interface QueueTotals {
  /** Bytes per second. */
  speedBps: number;
  /** From 0 to 1; absent when a size is unknown. */
  fraction?: number;
  /** Absent when a size is unknown or nothing is arriving. */
  remainingMs?: number;
}

export function sumProgress(progressList: DownloadProgress[]): QueueTotals {
  const speedBps = sumBy(progressList, progress => progress.speedBps);
  const bytesTotal = sumBy(progressList, progress => progress.bytesTotal ?? 0);
  if (bytesTotal === 0 || progressList.some(progress => !progress.bytesTotal)) {
    return { speedBps };
  }
  const bytesReceived = sumBy(progressList, progress => progress.bytesReceived);
  return {
    speedBps,
    fraction: bytesReceived / bytesTotal,
    remainingMs:
      speedBps > 0
        ? ((bytesTotal - bytesReceived) * 1000) / speedBps
        : undefined,
  };
}
