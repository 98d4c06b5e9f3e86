import { readFileRange } from '@/services/media/fileRange';
import type { ByteRange } from '@/types/http';

import { RestartError } from '../errors';
import { type ProbedFile, probeRange } from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { runWorkers } from '../runWorkers';
import type { DownloadSession } from '../session';
import { isLinkExpired } from '../toDownloadFailure';

const SAMPLE_BYTE_COUNT = 1024;
/** Two samples of each, and the file's two ends, take one request on each of 8 connections. */
const SAMPLED_RESPONSE_COUNT = 3;

/** If any response came from a replaced file, the oldest did. */
function getSampleEnds(responseRanges: ByteRange[]): number[] {
  return responseRanges
    .filter(range => range.length > 0)
    .slice(0, SAMPLED_RESPONSE_COUNT)
    .flatMap(({ offset, length }) => [
      offset + Math.floor(length / 2),
      offset + length,
    ]);
}

async function compareSample(
  session: DownloadSession,
  file: ProbedFile,
  dataPath: string,
  sample: ByteRange,
): Promise<void> {
  const { bytes, supportsRange, servedLength } = await probeRange(
    session,
    file,
    sample,
  );
  // A 200 reply still confirms a validator. A 206 for another range discredits every range.
  if (!supportsRange && (!file.validator || servedLength !== undefined)) {
    throw new RestartError('range_ignored');
  }
  const storedBytes = readFileRange(session.adapters.fileSystem, {
    ...sample,
    path: dataPath,
  });
  if (bytes.some((byte, index) => byte !== storedBytes[index])) {
    throw new RestartError('file_changed');
  }
}

/**
 * Checks a file that was joined from several responses against the server, which may have
 * replaced it without honouring If-Range. It compares the version, both ends and, unless a
 * strong ETag vouches for them, samples of responseRanges (oldest first). Throws RestartError.
 */
export function verifyFile(
  session: DownloadSession,
  file: ProbedFile,
  dataPath: string,
  responseRanges: ByteRange[],
): Promise<void> {
  const sizeBytes = session.adapters.fileSystem.getFileSize(dataPath) ?? 0;
  const length = Math.min(SAMPLE_BYTE_COUNT, sizeBytes);
  const sampleEnds = [
    length,
    sizeBytes,
    ...(file.hasStrongEtag ? [] : getSampleEnds(responseRanges)),
  ];
  const offsets = new Set(sampleEnds.map(end => Math.max(0, end - length)));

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
