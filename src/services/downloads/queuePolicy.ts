import type { NetworkState } from '@/types/adapters/device';
import type { DownloadTask } from '@/types/download';

/** What keeps every task from transferring. */
export type QueueBlocker = 'offline' | 'wifi' | 'suspension';

interface TransferConditions extends NetworkState {
  wifiOnly: boolean;
  /** True when transfers would continue in a suspended app, which cannot enforce wifiOnly. */
  isSuspending: boolean;
}

interface QueueConditions {
  maxParallel: number;
  blocker?: QueueBlocker;
  /** Running tasks that have all their bytes, and so need no network. */
  mergingTaskIds: string[];
}

type TaskTransition = Pick<DownloadTask, 'id' | 'state' | 'pauseReason'>;

export function getQueueBlocker({
  isOnline,
  isWifi,
  wifiOnly,
  isSuspending,
}: TransferConditions): QueueBlocker | undefined {
  if (!isOnline) {
    return 'offline';
  }
  if (wifiOnly && !isWifi) {
    return 'wifi';
  }
  return wifiOnly && isSuspending ? 'suspension' : undefined;
}

/** Returns the transitions that bring tasks, given oldest first, in line with conditions. */
export function planQueueTransitions(
  tasks: TaskTransition[],
  { maxParallel, blocker, mergingTaskIds }: QueueConditions,
): TaskTransition[] {
  const runningTasks = tasks.filter(task => task.state === 'running');
  if (runningTasks.length > maxParallel) {
    return runningTasks
      .slice(maxParallel)
      .map(({ id }) => ({ id, state: 'queued' }));
  }

  if (blocker) {
    return runningTasks
      .filter(({ id }) => !mergingTaskIds.includes(id))
      .map(({ id }) =>
        blocker === 'offline'
          ? { id, state: 'paused', pauseReason: 'network' }
          : { id, state: 'queued' },
      );
  }

  // A task that is about to resume by itself keeps its slot.
  const reservedCount = tasks.filter(
    task => task.pauseReason === 'network',
  ).length;
  const freeCount = maxParallel - runningTasks.length - reservedCount;
  return tasks
    .filter(task => task.state === 'queued')
    .slice(0, Math.max(0, freeCount))
    .map(({ id }) => ({ id, state: 'running' }));
}
