import type { ByteRange } from '@/types/http';
import { sumBy } from '@/utils/sumBy';

import {
  type RangeProgress,
  selectTransferToSplit,
  splitRanges,
  sumLengths,
} from './rangePlan';

export interface RangeClaim extends RangeProgress {
  /** True once the transfer has been stopped so that idle connections can share its remainder. */
  isSplit: boolean;
  stopTransfer(): void;
}

/** Assigns the missing ranges of one file to its connections, lowest offset first. */
export interface RangeQueue {
  /** True once every range is stored and released. */
  isComplete(): boolean;
  hasPendingRange(): boolean;
  claimRange(stopTransfer: () => void): RangeClaim | undefined;
  /** Ends claim; whatever follows its first storedBytes becomes pending again. */
  releaseRange(claim: RangeClaim, storedBytes: number): void;
  /** Stops the slowest transfer if splitting it saves time, given the latencyMs of a new request. */
  splitSlowestRange(latencyMs: number): void;
  getRemainingBytes(): number;
}

function getRemainder(
  { offset, length }: ByteRange,
  skippedBytes: number,
): ByteRange {
  return { offset: offset + skippedBytes, length: length - skippedBytes };
}

export function createRangeQueue(
  missingRanges: ByteRange[],
  connectionCount: number,
): RangeQueue {
  const pendingRanges = splitRanges(missingRanges, connectionCount);
  const claims = new Set<RangeClaim>();
  let missingBytes = sumLengths(missingRanges);

  return {
    isComplete: () => missingBytes <= 0,
    hasPendingRange: () => pendingRanges.length > 0,
    claimRange(stopTransfer) {
      const range = pendingRanges.shift();
      if (!range) {
        return undefined;
      }
      const claim = {
        range,
        receivedBytes: 0,
        startMs: Date.now(),
        isSplit: false,
        stopTransfer,
      };
      claims.add(claim);
      return claim;
    },
    releaseRange(claim, storedBytes) {
      claims.delete(claim);
      missingBytes -= storedBytes;
      const remainder = getRemainder(claim.range, storedBytes);
      if (remainder.length > 0) {
        const partCount = claim.isSplit ? connectionCount - claims.size : 1;
        pendingRanges.unshift(...splitRanges([remainder], partCount));
      }
    },
    splitSlowestRange(latencyMs) {
      const claim = selectTransferToSplit([...claims], Date.now(), latencyMs);
      if (claim) {
        claim.isSplit = true;
        claim.stopTransfer();
      }
    },
    getRemainingBytes: () =>
      missingBytes - sumBy([...claims], claim => claim.receivedBytes),
  };
}
