import { readFileRange } from '@/services/media/fileRange';
import type { ByteRange } from '@/types/http';

import { RestartError } from '../errors';
import { type ProbedFile, probeRange } from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { runWorkers } from '../runWorkers';
import type { DownloadSession } from '../session';
import { isLinkExpired } from '../toDownloadFailure';

// A server can replace a file between two responses without honouring If-Range. A file that
// is joined from several responses is therefore compared with samples fetched after the last.

const SAMPLE_BYTE_COUNT = 1024;
/**
 * Where samples end within the three oldest responses: if any response came from a replaced file,
 * the oldest did. After a kill, the first stands for every response that had been appended, so it
 * is sampled towards its start. With the file's two ends, that is one request on each of 8 connections.
 */
const SAMPLE_FRACTIONS_BY_RESPONSE = [[1, 1 / 2, 1 / 8, 1 / 32], [1], [1]];

export interface FileSample {
  offset: number;
  bytes: Uint8Array;
}

/** Selects both ends of the file and, without a strong ETag, parts of the oldest responseRanges. */
function listSampleRanges(
  file: ProbedFile,
  sizeBytes: number,
  responseRanges: ByteRange[],
): ByteRange[] {
  const responseEndOffsets = responseRanges
    .filter(range => range.length > 0)
    .slice(0, file.hasStrongEtag ? 0 : SAMPLE_FRACTIONS_BY_RESPONSE.length)
    .flatMap(({ offset, length }, index) =>
      SAMPLE_FRACTIONS_BY_RESPONSE[index].map(
        fraction => offset + Math.floor(length * fraction),
      ),
    );
  const length = Math.min(SAMPLE_BYTE_COUNT, sizeBytes);
  const offsets = [length, sizeBytes, ...responseEndOffsets].map(endOffset =>
    Math.max(0, endOffset - length),
  );
  return [...new Set(offsets)].map(offset => ({ offset, length }));
}

/** Returns no bytes when the link has expired after the last response. */
async function fetchSampleBytes(
  session: DownloadSession,
  file: ProbedFile,
  byteRange: ByteRange,
): Promise<Uint8Array> {
  try {
    const response = await probeRange(session, file, byteRange);
    // A 200 reply has no sample, but probeRange has compared its validator.
    const isVersionConfirmed =
      response.servedLength === undefined && file.validator !== undefined;
    if (!response.supportsRange && !isVersionConfirmed) {
      throw new RestartError('range_ignored');
    }
    return response.bytes;
  } catch (error) {
    if (isLinkExpired(error)) {
      return new Uint8Array();
    }
    throw error;
  }
}

/** Fetches the samples for responseRanges, given oldest first. Throws RestartError when the version has changed. */
export async function fetchSamples(
  session: DownloadSession,
  file: ProbedFile,
  sizeBytes: number,
  responseRanges: ByteRange[],
): Promise<FileSample[]> {
  const samples: FileSample[] = [];
  await runWorkers(
    session,
    listSampleRanges(file, sizeBytes, responseRanges).map(
      byteRange => async workerSession => {
        const bytes = await runRequest(workerSession, file.finalUrl, () =>
          fetchSampleBytes(workerSession, file, byteRange),
        );
        samples.push({ offset: byteRange.offset, bytes });
      },
    ),
  );
  return samples;
}

/** Throws RestartError when the file at path differs from one of samples. */
export function assertSamplesMatch(
  { adapters }: DownloadSession,
  path: string,
  samples: FileSample[],
): void {
  for (const { offset, bytes } of samples) {
    const fileRange = { path, offset, length: bytes.length };
    const storedBytes = readFileRange(adapters.fileSystem, fileRange);
    if (bytes.some((byte, index) => byte !== storedBytes[index])) {
      throw new RestartError('file_changed');
    }
  }
}

/** Compares the bytes at path, of which the oldest response supplied firstResponseLength, with the server's. */
export async function verifyStoredBytes(
  session: DownloadSession,
  file: ProbedFile,
  path: string,
  firstResponseLength: number,
): Promise<void> {
  const sizeBytes = session.adapters.fileSystem.getFileSize(path) ?? 0;
  const responseRanges = [{ offset: 0, length: firstResponseLength }];
  const samples = await fetchSamples(session, file, sizeBytes, responseRanges);
  assertSamplesMatch(session, path, samples);
}
