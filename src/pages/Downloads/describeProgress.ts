import {
  formatByteProgress,
  formatSpeed,
} from '@/services/downloads/text/progressText';
import type { DownloadProgress, DownloadTask } from '@/types/download';

import type { ProgressMeterProps } from './ProgressMeter';

/** Returns the bar and labels of a running or paused task. liveProgress is absent until its first sample. */
export function describeProgress(
  task: DownloadTask,
  liveProgress: DownloadProgress | undefined,
): ProgressMeterProps {
  const isActive = task.state === 'running';
  const progress: DownloadProgress = liveProgress ?? task;
  const { bytesReceived, bytesTotal, mergeFraction, speedBps } = progress;
  if (isActive && mergeFraction !== undefined) {
    const status = `${Math.floor(mergeFraction * 100)}%`;
    return { isActive, fraction: mergeFraction, amount: 'Merging', status };
  }
  const idleStatus = bytesReceived === bytesTotal ? 'Saving' : 'Waiting';
  const activeStatus =
    liveProgress && speedBps > 0 ? formatSpeed(speedBps) : idleStatus;
  return {
    isActive,
    fraction: bytesTotal ? bytesReceived / bytesTotal : undefined,
    amount: formatByteProgress(progress),
    status: isActive ? activeStatus : 'Paused',
  };
}
