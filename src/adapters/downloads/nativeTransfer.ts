import type { DownloadProgress, File } from 'expo-file-system';

import { HttpStatusError } from '@/services/http/HttpStatusError';
import type { TransferRequest } from '@/types/adapters/downloads';
import { throwIfAborted } from '@/utils/abort';

import { resolveFile } from '../device/fileSystem';
import { encodeNativeUrl } from './encodeNativeUrl';

/** expo-file-system reports an error status only within its message. */
const HTTP_STATUS_PATTERN = /(?:HTTP|response has status:?) (\d{3})\b/;

/** A TransferRequest in the terms of expo-file-system. */
export interface NativeTransfer {
  url: string;
  file: File;
  options: {
    headers: Record<string, string>;
    onProgress(progress: DownloadProgress): void;
  };
}

/** Converts request for startTransfer, and its error status into an HttpStatusError. */
export async function runNativeTransfer(
  { url, path, headers, signal, onProgress }: TransferRequest,
  startTransfer: (transfer: NativeTransfer) => Promise<unknown>,
): Promise<void> {
  function handleProgress({
    bytesWritten,
    totalBytes,
  }: DownloadProgress): void {
    if (!signal.aborted) {
      onProgress({
        bytesWritten,
        totalBytes: totalBytes < 0 ? undefined : totalBytes,
      });
    }
  }

  throwIfAborted(signal);
  try {
    await startTransfer({
      url: encodeNativeUrl(url),
      file: resolveFile(path),
      options: { headers, onProgress: handleProgress },
    });
  } catch (error) {
    const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
    throw status ? new HttpStatusError(Number(status)) : error;
  }
}
