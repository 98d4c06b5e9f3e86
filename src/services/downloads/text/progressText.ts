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

/** Formats speedBps with two significant digits: "6.1 MB/s". */
export function formatSpeed(speedBps: number): string {
  return `${formatBytes(Number(speedBps.toPrecision(2)))}/s`;
}

/** Formats the byte counts as "264 / 412 MB", with "~" before an estimated total. */
export function formatByteProgress({
  bytesReceived,
  bytesTotal,
  isTotalEstimated,
}: DownloadProgress): string {
  const received = formatBytes(bytesReceived);
  if (!bytesTotal) {
    return received;
  }
  const total = formatBytes(bytesTotal);
  const [receivedNumber, receivedUnit] = received.split(' ');
  const isUnitShared =
    bytesReceived === 0 || total.endsWith(` ${receivedUnit}`);
  return `${isUnitShared ? receivedNumber : received} / ${isTotalEstimated ? '~' : ''}${total}`;
}
