import { hasHttpStatus } from '@/services/http/HttpStatusError';

import {
  isProbeNeeded,
  probeRange,
  type RemoteFile,
} from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { transferFile } from '../requests/transferFile';
import type { DownloadSession } from '../session';
import type { WorkPaths } from '../workPaths';

interface SequentialJob {
  file: RemoteFile;
  paths: WorkPaths;
  /**
   * "always": every transfer is resumable, also from the partial data that iOS keeps.
   * "when_stored": only bytes at dataPath are resumed; a first transfer is a segment transfer.
   * "never": every transfer starts at offset 0.
   */
  resumeMode: 'always' | 'when_stored' | 'never';
  /** Resolves to true when error means that there is nothing to download. */
  isAbsenceError?(error: unknown, previousError: unknown): Promise<boolean>;
}

/** Downloads file to dataPath over one connection. Resolves to the offset at which it first resumed, if it did. */
export async function downloadSequentially(
  session: DownloadSession,
  { file, paths, resumeMode, isAbsenceError }: SequentialJob,
): Promise<number | undefined> {
  const {
    adapters: { fileSystem },
    progressTracker,
  } = session;
  let firstResumeOffset: number | undefined;

  async function attemptTransfer(previousError: unknown): Promise<void> {
    // 416 answers a resume at or beyond the end of the file.
    if (resumeMode === 'never' || hasHttpStatus(previousError, [416])) {
      fileSystem.deletePath(paths.dataPath);
    }
    const offset = fileSystem.getFileSize(paths.dataPath) ?? 0;
    const isPartial = offset > 0;
    if (isPartial) {
      firstResumeOffset ??= offset;
      progressTracker.setStoredBytes(paths.path, offset);
    }
    if (await isProbeNeeded(session, file, previousError)) {
      await probeRange(session, file, { offset, length: 1 });
    }
    await transferFile(session, file, {
      method:
        isPartial || resumeMode !== 'when_stored'
          ? 'downloadResumable'
          : 'downloadSegment',
      isPartial,
      path: paths.dataPath,
      onProgress: ({ bytesWritten, totalBytes }) =>
        progressTracker.setReceivedBytes(paths.path, bytesWritten, totalBytes),
    });
  }

  await runRequest(session, file.finalUrl ?? file.url, previousError =>
    attemptTransfer(previousError).catch(async error => {
      if (!(await isAbsenceError?.(error, previousError))) {
        throw error;
      }
      fileSystem.deletePath(paths.dataPath);
    }),
  );
  return firstResumeOffset;
}
