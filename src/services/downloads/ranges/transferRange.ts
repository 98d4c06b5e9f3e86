import { buildRangeHeader } from '@/services/http/requestHeaders';
import type { TransferProgress } from '@/types/adapters/downloads';
import type { ByteRange } from '@/types/http';
import { runInAbortScope } from '@/utils/abort';

import { RangeMismatchError } from '../errors';
import type { RemoteFile } from '../requests/remoteFile';
import { transferFile } from '../requests/transferFile';
import type { DownloadSession } from '../session';

interface RangeTransfer {
  byteRange: ByteRange;
  path: string;
  /** Called once, when the response is known to be byteRange. */
  onVerified(): void;
  onProgress(bytesWritten: number): void;
}

/**
 * Transfers byteRange of file to path. A transfer does not report its status, so a server
 * that sends another body shows only by its length, which throws RangeMismatchError.
 */
export function transferRange(
  session: DownloadSession,
  file: RemoteFile,
  { byteRange, path, onVerified, onProgress }: RangeTransfer,
): Promise<void> {
  let isVerified = false;

  function verifyLength(length: number): void {
    if (length !== byteRange.length) {
      throw new RangeMismatchError(
        `range at offset ${byteRange.offset}: expected ${byteRange.length} bytes, response has ${length}`,
      );
    }
    if (!isVerified) {
      isVerified = true;
      onVerified();
    }
  }

  return runInAbortScope(session.signal, async controller => {
    let progressError: unknown;

    // An error thrown from a native event listener would not reach the transfer's promise.
    function handleProgress({
      bytesWritten,
      totalBytes,
    }: TransferProgress): void {
      try {
        if (totalBytes !== undefined || bytesWritten > byteRange.length) {
          verifyLength(totalBytes ?? bytesWritten);
        }
        onProgress(bytesWritten);
      } catch (error) {
        progressError = error;
        controller.abort();
      }
    }

    try {
      await transferFile({ ...session, signal: controller.signal }, file, {
        method: 'downloadSegment',
        isPartial: true,
        headers: buildRangeHeader(byteRange),
        path,
        onProgress: handleProgress,
      });
    } catch (error) {
      throw progressError ?? error;
    }
    verifyLength(session.adapters.fileSystem.getFileSize(path) ?? 0);
  });
}
