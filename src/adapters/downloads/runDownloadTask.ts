import { DownloadTask } from 'expo-file-system';

import type { TransferRequest } from '@/types/adapters/downloads';
import { subscribeToAbort } from '@/utils/abort';

import { type NativeTransfer, runNativeTransfer } from './nativeTransfer';

interface ResumeOptions {
  resumeData?: string;
  /** Android drops a pause that precedes its request. On iOS a second pause loses the resume data. */
  isPauseRepeated?: boolean;
  /** Receives the data to continue from, when an abort has paused the task. */
  onPause?(resumeData: string | undefined): void;
}

function createDownloadTask(
  { url, file, options }: NativeTransfer,
  resumeData: string | undefined,
): DownloadTask {
  return resumeData
    ? DownloadTask.fromSavable(
        { url, fileUri: file.uri, isDirectory: false, resumeData },
        options,
      )
    : new DownloadTask(url, file, options);
}

/**
 * Runs request as one DownloadTask, which iOS puts in its background session.
 * An abort pauses the task, because cancel() can leave its promise pending on Android.
 * The task is never released: on iOS that races with the delegate that settles it.
 */
export function runDownloadTask(
  request: TransferRequest,
  { resumeData, isPauseRepeated, onPause }: ResumeOptions = {},
): Promise<void> {
  return runNativeTransfer(request, async transfer => {
    const task = createDownloadTask(transfer, resumeData);
    const completion = resumeData ? task.resumeAsync() : task.downloadAsync();

    function pauseIfAborted(): void {
      if (request.signal.aborted && task.state === 'active') {
        task.pause();
      }
    }

    // This listener also keeps the task referenced: collecting it would cancel the transfer.
    const unsubscribe = subscribeToAbort(request.signal, pauseIfAborted);
    const subscription = isPauseRepeated
      ? task.addListener('progress', pauseIfAborted)
      : undefined;
    const file = await completion.finally(() => {
      unsubscribe();
      subscription?.remove();
    });
    if (!file) {
      onPause?.(task.savable().resumeData);
      throw new Error('transfer paused by its abort signal');
    }
  });
}
