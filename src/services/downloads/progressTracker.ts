import type { DownloadProgress } from '@/types/download';
import { sumBy } from '@/utils/sumBy';

/** A track's size is extrapolated once this many of its files have a known size. */
const MIN_SAMPLE_COUNT = 8;

interface TrackSize {
  fileCount: number;
  knownCount: number;
  knownBytes: number;
}

interface FileProgress {
  track: TrackSize;
  receivedBytes: number;
  sizeBytes?: number;
}

export type ByteProgress = Omit<DownloadProgress, 'speedBps'>;

/** Sums the files of one task. Each update takes constant time. */
export interface ProgressTracker {
  /** Declares the paths of a track's files. Updates for any other path are ignored. */
  addTrack(paths: string[]): void;
  /** Declares that the files are merged into a second copy. */
  expectMerge(estimatedSizeBytes: number | undefined): void;
  /** Records bytes that are on disk without having just arrived. */
  setStoredBytes(path: string, storedBytes: number, sizeBytes?: number): void;
  /** Like setStoredBytes, and counts the increase as transferred. */
  setReceivedBytes(
    path: string,
    receivedBytes: number,
    sizeBytes?: number,
  ): void;
  setMergeFraction(fraction: number | undefined): void;
  /** Returns undefined until a track is declared. */
  getProgress(): ByteProgress | undefined;
  getHighestByteCount(): number;
  getTransferredBytes(): number;
  /** Returns the disk space that the task has yet to use. */
  getRemainingBytes(): number;
}

function extrapolateTotal(tracks: TrackSize[]): number | undefined {
  const hasSamples = tracks.every(
    track => track.knownCount >= Math.min(track.fileCount, MIN_SAMPLE_COUNT),
  );
  const totalBytes = sumBy(
    tracks,
    track => (track.knownBytes / (track.knownCount || 1)) * track.fileCount,
  );
  return hasSamples ? Math.round(totalBytes) : undefined;
}

export function createProgressTracker(): ProgressTracker {
  const tracks: TrackSize[] = [];
  const filesByPath = new Map<string, FileProgress>();
  let merge: { estimatedSizeBytes?: number; fraction?: number } | undefined;
  let bytesReceived = 0;
  let highestByteCount = 0;
  let transferredBytes = 0;

  function setStoredBytes(
    path: string,
    storedBytes: number,
    sizeBytes?: number,
  ): void {
    const file = filesByPath.get(path);
    if (!file) {
      return;
    }
    bytesReceived += storedBytes - file.receivedBytes;
    highestByteCount = Math.max(highestByteCount, bytesReceived);
    file.receivedBytes = storedBytes;
    if (sizeBytes !== undefined) {
      file.track.knownCount += file.sizeBytes === undefined ? 1 : 0;
      file.track.knownBytes += sizeBytes - (file.sizeBytes ?? 0);
      file.sizeBytes = sizeBytes;
    }
  }

  function getProgress(): ByteProgress {
    const total = extrapolateTotal(tracks) ?? merge?.estimatedSizeBytes;
    return {
      bytesReceived,
      bytesTotal: total && Math.max(total, bytesReceived),
      isTotalEstimated: tracks.some(
        track => track.knownCount < track.fileCount,
      ),
      mergeFraction: merge?.fraction,
    };
  }

  return {
    addTrack(paths) {
      const track = { fileCount: paths.length, knownCount: 0, knownBytes: 0 };
      tracks.push(track);
      paths.forEach(path => filesByPath.set(path, { track, receivedBytes: 0 }));
    },
    expectMerge(estimatedSizeBytes) {
      merge = { estimatedSizeBytes };
    },
    setStoredBytes,
    setReceivedBytes(path, receivedBytes, sizeBytes) {
      const previousBytes = bytesReceived;
      setStoredBytes(path, receivedBytes, sizeBytes);
      transferredBytes += Math.max(0, bytesReceived - previousBytes);
    },
    setMergeFraction(fraction) {
      merge = { ...merge, fraction };
    },
    getProgress: () => (tracks.length > 0 ? getProgress() : undefined),
    getHighestByteCount: () => highestByteCount,
    getTransferredBytes: () => transferredBytes,
    getRemainingBytes() {
      const { bytesTotal = bytesReceived, mergeFraction = 0 } = getProgress();
      const copyBytes = merge ? bytesTotal * (1 - mergeFraction) : 0;
      return bytesTotal - bytesReceived + copyBytes;
    },
  };
}
