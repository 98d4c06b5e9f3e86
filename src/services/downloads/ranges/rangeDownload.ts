import type { ByteRange } from '@/types/http';

import type { RemoteFile } from '../requests/remoteFile';
import type { DownloadSession } from '../session';
import type { WorkPaths } from '../workPaths';
import { openPartStore, type PartStore } from './partStore';
import { getMissingRanges } from './rangePlan';
import { createRangeQueue, type RangeQueue } from './rangeQueue';

interface RangeJob {
  file: RemoteFile;
  /** The part of file to download. Offsets in the queue and the part store are relative to it. */
  extent: ByteRange;
  paths: WorkPaths;
  connectionCount: number;
  latencyMs?: number;
}

/** The state that the connections of one RangeJob share. */
export interface RangeDownload extends RangeJob {
  queue: RangeQueue;
  partStore: PartStore;
  /** The longest range that the server sends whole. */
  maxRequestBytes: number;
  /** What each response has stored, in the order of the requests. */
  responseRanges: ByteRange[];
}

export function getReceivedBytes({ extent, queue }: RangeDownload): number {
  return extent.length - queue.getRemainingBytes();
}

/** Reads what earlier runs have stored for job, and reports it as progress. */
export function openRangeDownload(
  session: DownloadSession,
  job: RangeJob,
): RangeDownload {
  const { extent, paths, connectionCount } = job;
  const partStore = openPartStore(
    session.adapters.fileSystem,
    paths.directory,
    paths.dataPath,
  );
  const responseRanges = partStore.getStoredRanges();
  const missingRanges = getMissingRanges(responseRanges, extent.length);
  const queue = createRangeQueue(missingRanges, connectionCount);
  const download = {
    ...job,
    partStore,
    queue,
    responseRanges,
    maxRequestBytes: Infinity,
  };
  session.progressTracker.setStoredBytes(
    paths.path,
    getReceivedBytes(download),
    extent.length,
  );
  return download;
}
