import type { FileSystem } from '@/types/adapters/fileSystem';

import { RestartError } from '../errors';
import { assertNotTextDocument } from '../mediaAssertions';
import { downloadRanges } from '../ranges/downloadRanges';
import { openRangeDownload } from '../ranges/rangeDownload';
import { type ProbedFile, probeRemoteFile } from '../requests/remoteFile';
import type { DownloadSession } from '../session';
import { commitFile, getWorkPaths, type WorkPaths } from '../workPaths';
import { downloadWhole } from './downloadWhole';
import {
  assertSamplesMatch,
  fetchSamples,
  type FileSample,
  verifyStoredBytes,
} from './fileSamples';

const MIN_PARALLEL_BYTES = 8_000_000;
const CONNECTIONS_PER_FILE = 8;
const MAX_RESTART_COUNT = 3;

/** Empties directory unless its bytes belong to version. */
async function prepareDirectory(
  fileSystem: FileSystem,
  directory: string,
  version: string,
): Promise<void> {
  const versionPath = `${directory}/version`;
  const storedVersion =
    fileSystem.getFileSize(versionPath) &&
    (await fileSystem.readText(versionPath));
  if (storedVersion !== version) {
    fileSystem.deletePath(directory);
    fileSystem.createDirectory(directory);
    fileSystem.writeFile(versionPath, version);
  }
}

async function downloadInParallel(
  session: DownloadSession,
  file: ProbedFile,
  paths: WorkPaths,
): Promise<void> {
  const extent = { offset: 0, length: file.sizeBytes ?? 0 };
  const download = openRangeDownload(session, {
    file,
    extent,
    paths,
    connectionCount: CONNECTIONS_PER_FILE,
    latencyMs: file.latencyMs,
  });
  session.reserveSpace();
  let samples: FileSample[] = [];
  await downloadRanges(session, download, async workerSession => {
    samples = await fetchSamples(
      workerSession,
      file,
      extent.length,
      download.responseRanges,
    );
  });
  assertSamplesMatch(session, paths.dataPath, samples);
}

/** Downloads a file to path, continuing from what earlier runs stored for the same version. */
export async function downloadFile(
  session: DownloadSession,
  probedFile: ProbedFile,
  path: string,
): Promise<void> {
  const { fileSystem, platform } = session.adapters;
  const paths = getWorkPaths(path);
  let file = probedFile;
  // On iOS, only a transfer of the whole file completes while the app is suspended.
  let allowsRanges = platform === 'android';

  for (let restartCount = 0; ; restartCount++) {
    await prepareDirectory(fileSystem, paths.directory, file.version);
    const isParallel =
      allowsRanges &&
      file.supportsRange &&
      (file.sizeBytes ?? 0) >= MIN_PARALLEL_BYTES;
    try {
      // Without a validator, the version does not show a replacement since the last run.
      const storedBytes = fileSystem.getFileSize(paths.dataPath);
      if (storedBytes && file.supportsRange && !file.validator) {
        await verifyStoredBytes(session, file, paths.dataPath, storedBytes);
      }
      if (isParallel) {
        await downloadInParallel(session, file, paths);
      } else {
        await downloadWhole(session, file, paths);
      }
      commitFile(fileSystem, paths);
      return;
    } catch (error) {
      if (!(error instanceof RestartError)) {
        throw error;
      }
      // The stored bytes are kept when the server now answers with a login page.
      file = await probeRemoteFile(session, file.url);
      assertNotTextDocument(file.leadingBytes);
      fileSystem.deletePath(paths.directory);
      if (restartCount === MAX_RESTART_COUNT) {
        throw error;
      }
      // A file whose version keeps changing can be downloaded only in one response.
      if (error.reason === 'range_ignored' || restartCount > 0) {
        allowsRanges = false;
      }
    }
  }
}
