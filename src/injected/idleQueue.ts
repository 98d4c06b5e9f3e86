import { IDLE_TIMEOUT_MS } from '@/constants/pageScript';

import { suppressErrors } from './wrapNative';

/** After this long, the queue yields to the page. */
export const TIME_SLICE_MS = 10;
/** An older task runs without yielding, which bounds the queue on a page that is never idle. */
export const MAX_TASK_AGE_MS = 1000;

interface IdleTask {
  callback: () => void;
  deadlineMs: number;
}

const tasks: IdleTask[] = [];
let isTaskRunning = false;

/** Undefined in WebKit. Read before a page can install a polyfill. */
const { requestIdleCallback } = globalThis as Partial<typeof globalThis>;

function scheduleTimeSlice(): void {
  if (requestIdleCallback) {
    requestIdleCallback(runTimeSlice, { timeout: IDLE_TIMEOUT_MS });
  } else {
    setTimeout(runTimeSlice, TIME_SLICE_MS);
  }
}

function runTimeSlice(): void {
  const endMs = performance.now() + TIME_SLICE_MS;
  while (tasks.length > 0) {
    const nowMs = performance.now();
    if (nowMs >= endMs && nowMs < tasks[0].deadlineMs) {
      scheduleTimeSlice();
      return;
    }
    isTaskRunning = true;
    tasks.shift()?.callback();
    isTaskRunning = false;
  }
}

/** Runs callback after the earlier tasks, when the page has no work of its own. Within a task, runs it at once. */
export function runWhenIdle(callback: () => void): void {
  if (isTaskRunning) {
    callback();
    return;
  }
  tasks.push({
    callback: suppressErrors(callback),
    deadlineMs: performance.now() + MAX_TASK_AGE_MS,
  });
  if (tasks.length === 1) {
    scheduleTimeSlice();
  }
}

/** Runs callback after the earlier tasks, or at once when there are none. */
export function runAfterIdleTasks(callback: () => void): void {
  if (tasks.length > 0) {
    runWhenIdle(callback);
  } else {
    callback();
  }
}
