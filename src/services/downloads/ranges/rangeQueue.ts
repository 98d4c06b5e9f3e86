import type { ByteRange } from '@/types/http';

import {
  type RangeProgress,
  selectTransferToSplit,
  splitRanges,
  sumLengths,
} from './rangePlan';

export interface RangeClaim extends RangeProgress {
  /** True once the transfer has been stopped so that idle connections can share its rest. */
  isSplit: boolean;
  stopTransfer(): void;
}

/** Hands the missing ranges of one file to its connections, lowest offset first. */
export interface RangeQueue {
  hasPendingRange(): boolean;
  claimRange(stopTransfer: () => void): RangeClaim | undefined;
  /** Ends claim; whatever follows its first storedBytes becomes pending again. */
  releaseRange(claim: RangeClaim, storedBytes: number): void;
  /** Stops the slowest transfer if splitting it pays, given the latencyMs of a new request. */
  splitSlowestRange(latencyMs: number): void;
  getRemainingBytes(): number;
}

function getRest(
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
      const rest = getRest(claim.range, storedBytes);
      if (rest.length > 0) {
        const shareCount = claim.isSplit ? connectionCount - claims.size : 1;
        pendingRanges.unshift(...splitRanges([rest], shareCount));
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
      [...claims].reduce(
        (rest, claim) => rest - claim.receivedBytes,
        missingBytes,
      ),
  };
}
