import { hasHttpStatus } from '@/services/http/HttpStatusError';
import type { Segment } from '@/types/downloadPlan';
import type { ByteRange } from '@/types/http';

import { appendByteRange } from '../appendByteRange';
import { RestartError } from '../errors';
import { downloadFile } from '../files/downloadFile';
import { downloadSequentially } from '../files/downloadSequentially';
import { assertNotTextDocument } from '../mediaAssertions';
import { downloadRanges } from '../ranges/downloadRanges';
import { openRangeDownload } from '../ranges/rangeDownload';
import { probeRange, probeRemoteFile } from '../requests/remoteFile';
import type { DownloadSession } from '../session';
import { commitFile, getWorkPaths, type WorkPaths } from '../workPaths';

export interface SegmentJob extends Segment {
  path: string;
  /** True when the segment is a whole audio or video track, which may have gigabytes. */
  isWholeTrack: boolean;
  /** The URL of the first segment of the same track. */
  firstSegmentUrl: string;
}

/** By URL, the path of each file that was downloaded whole because its server ignores Range. */
export type WholeFileCache = Map<string, Promise<string>>;

async function downloadUrl(
  session: DownloadSession,
  url: string,
  path: string,
): Promise<string> {
  if (session.adapters.fileSystem.getFileSize(path) === undefined) {
    const file = await probeRemoteFile(session, url);
    assertNotTextDocument(file.leadingBytes);
    await downloadFile(session, file, path);
  }
  return path;
}

/** Downloads extent of url. When the server ignores Range, copies extent from a download of the whole file. */
async function downloadExtent(
  session: DownloadSession,
  { url, extent, paths }: { url: string; extent: ByteRange; paths: WorkPaths },
  wholeFiles: WholeFileCache,
): Promise<void> {
  if (!wholeFiles.has(url)) {
    try {
      const job = { file: { url }, extent, paths, connectionCount: 1 };
      return await downloadRanges(session, openRangeDownload(session, job));
    } catch (error) {
      if (!(error instanceof RestartError)) {
        throw error;
      }
    }
  }
  const wholeFile =
    wholeFiles.get(url) ?? downloadUrl(session, url, `${paths.path}.whole`);
  wholeFiles.set(url, wholeFile);
  session.adapters.fileSystem.deletePath(paths.dataPath);
  await appendByteRange(session, await wholeFile, extent, paths.dataPath);
}

/**
 * Amazon S3 answers 403 for an absent file. Unlike a connection limit, that status repeats,
 * and unlike an expired link, it does not apply to firstSegmentUrl.
 */
async function isSegmentAbsent(
  session: DownloadSession,
  firstSegmentUrl: string,
  error: unknown,
  previousError: unknown,
): Promise<boolean> {
  if (hasHttpStatus(error, [403]) && hasHttpStatus(previousError, [403])) {
    // Rejects when the link has expired.
    await probeRange(
      session,
      { url: firstSegmentUrl },
      { offset: 0, length: 1 },
    );
    return true;
  }
  return hasHttpStatus(error, [404]);
}

/** Downloads job to its path. An optional segment that the server lacks leaves no file. */
export async function downloadSegment(
  session: DownloadSession,
  {
    url,
    byteRange,
    isOptional,
    isWholeTrack,
    firstSegmentUrl,
    path,
  }: SegmentJob,
  wholeFiles: WholeFileCache,
): Promise<void> {
  if (isWholeTrack && !byteRange) {
    await downloadUrl(session, url, path);
    return;
  }

  const { fileSystem } = session.adapters;
  const paths = getWorkPaths(path);
  fileSystem.createDirectory(paths.directory);
  if (byteRange) {
    await downloadExtent(
      session,
      { url, extent: byteRange, paths },
      wholeFiles,
    );
  } else {
    await downloadSequentially(session, {
      file: { url },
      paths,
      resumeMode: 'when_stored',
      isAbsenceError: isOptional
        ? (error, previousError) =>
            isSegmentAbsent(session, firstSegmentUrl, error, previousError)
        : undefined,
    });
  }

  const sizeBytes = fileSystem.getFileSize(paths.dataPath);
  session.progressTracker.setStoredBytes(path, sizeBytes ?? 0, sizeBytes ?? 0);
  if (sizeBytes !== undefined) {
    commitFile(fileSystem, paths);
  }
}
