import {
  buildContextHeaders,
  IDENTITY_ENCODING_HEADER,
} from '@/services/http/requestHeaders';
import { runWithStallTimeout } from '@/services/http/runWithStallTimeout';
import type { FileTransfer, TransferRequest } from '@/types/adapters/downloads';

import type { DownloadSession } from '../session';
import type { RemoteFile } from './remoteFile';

interface TransferOptions extends Pick<TransferRequest, 'path' | 'onProgress'> {
  method: keyof FileTransfer;
  /** True when the request asks for a part of the file. */
  isPartial: boolean;
  headers?: Record<string, string>;
}

/** Makes one native transfer of file, with the page's headers and the stall timeout. */
export async function transferFile(
  session: DownloadSession,
  file: RemoteFile,
  { method, isPartial, headers, path, onProgress }: TransferOptions,
): Promise<void> {
  const { cookieStore, fileTransfer } = session.adapters;
  const url = file.finalUrl ?? file.url;
  const allHeaders = {
    ...(await buildContextHeaders(cookieStore, url, session.requestContext)),
    ...IDENTITY_ENCODING_HEADER,
    ...(isPartial && file.validator && { 'If-Range': file.validator }),
    ...headers,
  };
  await runWithStallTimeout(session.signal, (signal, reportActivity) =>
    fileTransfer[method]({
      url,
      headers: allHeaders,
      path,
      signal,
      onProgress(progress) {
        reportActivity();
        onProgress(progress);
      },
    }),
  );
}
