import type { ByteRange } from '@/types/http';

import { RestartError } from '../errors';
import { readByteRange } from '../readByteRange';
import { type ProbedFile, probeRange } from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { runWorkers } from '../runWorkers';
import type { DownloadSession } from '../session';
import { isLinkExpired } from '../toDownloadFailure';

export const SAMPLE_BYTE_COUNT = 1024;

async function compareSample(
  session: DownloadSession,
  file: ProbedFile,
  dataPath: string,
  sample: ByteRange,
): Promise<void> {
  const { bytes, supportsRange } = await probeRange(session, file, sample);
  if (!supportsRange && !file.validator) {
    throw new RestartError('range_ignored');
  }
  const storedBytes = readByteRange(
    session.adapters.fileSystem,
    dataPath,
    sample,
  );
  if (bytes.some((byte, index) => byte !== storedBytes[index])) {
    throw new RestartError('file_changed');
  }
}

/**
 * Checks a file that was joined from several responses against the server, which may have
 * replaced it without honouring If-Range. Besides the version and both ends, it compares
 * the bytes at oldestOffsets unless a strong ETag vouches for them. Throws RestartError.
 */
export function verifyFile(
  session: DownloadSession,
  file: ProbedFile,
  dataPath: string,
  oldestOffsets: number[],
): Promise<void> {
  const sizeBytes = session.adapters.fileSystem.getFileSize(dataPath) ?? 0;
  const length = Math.min(SAMPLE_BYTE_COUNT, sizeBytes);
  const offsets = new Set([
    0,
    sizeBytes - length,
    ...(file.hasStrongEtag ? [] : oldestOffsets),
  ]);

  // A link that expires after the last byte leaves nothing to compare with.
  function ignoreExpiredLink(error: unknown): void {
    if (!isLinkExpired(error)) {
      throw error;
    }
  }

  return runWorkers(
    session,
    [...offsets].map(offset => async workerSession => {
      await runRequest(workerSession, file.finalUrl, () =>
        compareSample(workerSession, file, dataPath, { offset, length }).catch(
          ignoreExpiredLink,
        ),
      );
      return false;
    }),
  );
}
