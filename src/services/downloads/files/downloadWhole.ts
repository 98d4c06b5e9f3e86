import { RestartError } from '../errors';
import type { ProbedFile } from '../requests/remoteFile';
import type { DownloadSession } from '../session';
import type { WorkPaths } from '../workPaths';
import { downloadSequentially } from './downloadSequentially';
import { verifyStoredBytes } from './fileSamples';
import { getFileCompleteness } from './getFileCompleteness';

/**
 * Without a length or chunks, a connection that closes early looks like the end of the body.
 * Where the file's structure does not show its end either, a second transfer must have the same size.
 */
async function isTransferComplete(
  session: DownloadSession,
  file: ProbedFile,
  paths: WorkPaths,
): Promise<boolean> {
  const { fileSystem } = session.adapters;
  const storedBytes = fileSystem.getFileSize(paths.dataPath);
  if (file.sizeBytes !== undefined) {
    return storedBytes === file.sizeBytes;
  }
  const completeness = getFileCompleteness(fileSystem, paths.dataPath);
  if (completeness === 'unknown' && !file.isChunked) {
    await downloadSequentially(session, { file, paths, resumeMode: 'never' });
    return fileSystem.getFileSize(paths.dataPath) === storedBytes;
  }
  return completeness !== 'truncated';
}

/** Downloads file to dataPath over one connection. Throws RestartError when the result is not the server's file. */
export async function downloadWhole(
  session: DownloadSession,
  file: ProbedFile,
  paths: WorkPaths,
): Promise<void> {
  const { fileSystem, platform } = session.adapters;
  const storedBytes = fileSystem.getFileSize(paths.dataPath);
  const systemStoredBytes = platform === 'ios' ? session.resumedBytes : 0;
  session.progressTracker.setStoredBytes(
    paths.path,
    storedBytes ?? systemStoredBytes,
    file.sizeBytes,
  );
  session.reserveSpace();

  const resumeMode = file.supportsRange ? 'always' : 'never';
  const firstResumeOffset =
    storedBytes && storedBytes === file.sizeBytes
      ? storedBytes
      : await downloadSequentially(session, { file, paths, resumeMode });

  if (!(await isTransferComplete(session, file, paths))) {
    throw new RestartError('file_changed');
  }
  if (firstResumeOffset) {
    await verifyStoredBytes(session, file, paths.dataPath, firstResumeOffset);
  }
}
