import type { DownloadEngine } from '@/services/downloads/downloadEngine';
import {
  createProgressTracker,
  type ProgressTracker,
} from '@/services/downloads/progressTracker';
import {
  createSpeedMeter,
  type SpeedMeter,
} from '@/services/downloads/speedMeter';
import type { DownloadTask } from '@/types/download';

import type { RootStore } from '../types';
import {
  type ProgressById,
  progressEnded,
  progressSampled,
} from './progressSlice';
import { runTask } from './runTask';
import { selectRunningTasks, selectTaskById } from './selectors';

const PROGRESS_INTERVAL_MS = 500;

interface Run {
  controller: AbortController;
  progressTracker: ProgressTracker;
  measureSpeed: SpeedMeter;
  completion: Promise<void>;
}

/** Keeps one run of the engine for each task in the "running" state. */
interface TaskRunner {
  /** Starts and aborts runs to match the records. A task restarts only after its last run has ended. */
  syncRuns(): void;
  hasRun(taskId: string): boolean;
  getMergingTaskIds(): string[];
  stopRuns(): Promise<void>;
}

export function createTaskRunner(
  store: RootStore,
  engine: DownloadEngine,
  onRunEnded: () => void,
): TaskRunner {
  const runsById = new Map<string, Run>();
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  function sampleProgress(): void {
    const progressById: ProgressById = {};
    runsById.forEach(({ progressTracker, measureSpeed }, id) => {
      const progress = progressTracker.getProgress();
      const speedBps = measureSpeed(
        progressTracker.getTransferredBytes(),
        Date.now(),
      );
      if (progress) {
        const isMerging = progress.mergeFraction !== undefined;
        progressById[id] = { ...progress, speedBps: isMerging ? 0 : speedBps };
      }
    });
    store.dispatch(progressSampled(progressById));
  }

  function endRun(id: string): void {
    runsById.delete(id);
    if (runsById.size === 0) {
      clearInterval(progressTimer);
    }
    store.dispatch(progressEnded(id));
    onRunEnded();
  }

  function startRun(task: DownloadTask): void {
    if (runsById.size === 0) {
      progressTimer = setInterval(sampleProgress, PROGRESS_INTERVAL_MS);
    }
    const controller = new AbortController();
    const progressTracker = createProgressTracker();
    const run = { engine, progressTracker, signal: controller.signal };
    runsById.set(task.id, {
      controller,
      progressTracker,
      measureSpeed: createSpeedMeter(Date.now()),
      // Deferred, so that the run is registered before it dispatches anything.
      completion: Promise.resolve()
        .then(() => store.dispatch(runTask(task, run)))
        .finally(() => endRun(task.id)),
    });
  }

  return {
    syncRuns() {
      runsById.forEach(({ controller }, id) => {
        if (selectTaskById(store.getState(), id)?.state !== 'running') {
          controller.abort();
        }
      });
      selectRunningTasks(store.getState())
        .filter(task => !runsById.has(task.id))
        .forEach(startRun);
    },
    hasRun: taskId => runsById.has(taskId),
    getMergingTaskIds: () =>
      [...runsById]
        .filter(
          ([, run]) =>
            run.progressTracker.getProgress()?.mergeFraction !== undefined,
        )
        .map(([id]) => id),
    async stopRuns() {
      const runs = [...runsById.values()];
      runs.forEach(run => run.controller.abort());
      await Promise.all(runs.map(run => run.completion));
    },
  };
}
