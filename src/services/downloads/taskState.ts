import type { DownloadTask } from '@/types/download';

type TaskStatus = Pick<DownloadTask, 'state' | 'pauseReason'>;

/** True while a task is queued, running or paused. */
export function isTaskUnfinished({ state }: TaskStatus): boolean {
  return state === 'queued' || state === 'running' || state === 'paused';
}

/** True when a task runs, or will run without an action by the user. */
export function isTaskPending(task: TaskStatus): boolean {
  return isTaskUnfinished(task) && task.pauseReason !== 'user';
}

export function isTaskRetryable({ state }: TaskStatus): boolean {
  return state === 'failed' || state === 'cancelled';
}
