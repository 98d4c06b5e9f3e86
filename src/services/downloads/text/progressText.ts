import type { DownloadProgress, DownloadTask } from '@/types/download';
import { formatBytes } from '@/utils/format';

import type { QueueBlocker } from '../queuePolicy';

export const BLOCKER_LABELS: Record<QueueBlocker, string> = {
  offline: 'Waiting for connection',
  wifi: 'Waiting for Wi-Fi',
  suspension: 'Paused by Wi-Fi only. Open Reelkeep to continue.',
};

/** The only name that a screen or a notification may show for task. */
export function getTaskTitle(
  task: Pick<DownloadTask, 'fileName' | 'isPrivate'>,
): string {
  return task.isPrivate ? 'Private download' : task.fileName;
}

export function formatSpeed(speedBps: number): string {
  return `${formatBytes(speedBps)}/s`;
}

/** Formats durationMs as "8 s", "3 min" or "1 h 5 min", rounding up. */
export function formatTimeLeft(durationMs: number): string {
  const seconds = Math.max(1, Math.ceil(durationMs / 1000));
  if (seconds < 60) {
    return `${seconds} s`;
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Formats the byte counts as "12 MB of 80 MB", with "~" before an estimated total. */
export function formatByteProgress({
  bytesReceived,
  bytesTotal,
  isTotalEstimated,
}: DownloadProgress): string {
  const received = formatBytes(bytesReceived);
  return bytesTotal
    ? `${received} of ${isTotalEstimated ? '~' : ''}${formatBytes(bytesTotal)}`
    : received;
}
