import { File } from 'expo-file-system';

import type { FileTransfer } from '@/types/adapters/downloads';
import type { FileSystem } from '@/types/adapters/fileSystem';

import { runNativeTransfer } from './nativeTransfer';
import { createResumeDataStore } from './resumeDataStore';
import { runDownloadTask } from './runDownloadTask';

export function createAndroidFileTransfer(
  fileSystem: FileSystem,
): FileTransfer {
  return {
    // DownloadTask runs only 5 transfers per host; this call has no such limit.
    downloadSegment: request =>
      runNativeTransfer(request, ({ url, file, options }) =>
        File.downloadFileAsync(url, file, {
          ...options,
          signal: request.signal,
          idempotent: true,
        }),
      ),
    downloadResumable(request) {
      const storedBytes = fileSystem.getFileSize(request.path);
      return runDownloadTask(request, {
        resumeData: storedBytes ? String(storedBytes) : undefined,
        isPauseRepeated: true,
      });
    },
  };
}

export function createIosFileTransfer(fileSystem: FileSystem): FileTransfer {
  const resumeDataStore = createResumeDataStore(fileSystem);
  return {
    // File.downloadFileAsync would stop when the app is suspended.
    downloadSegment: request => runDownloadTask(request),
    async downloadResumable(request) {
      const resumeData = await resumeDataStore.readData(request);
      // The system's resume data is valid for one attempt.
      if (!request.signal.aborted) {
        resumeDataStore.deleteData(request);
      }
      await runDownloadTask(request, {
        resumeData,
        onPause: nextData => resumeDataStore.writeData(request, nextData ?? ''),
      });
    },
  };
}
