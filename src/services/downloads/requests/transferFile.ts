import { fetchRedirectTarget } from '@/services/http/fetchRedirectTarget';
import {
  buildContextHeaders,
  IDENTITY_ENCODING_HEADER,
} from '@/services/http/requestHeaders';
import { runWithStallTimeout } from '@/services/http/runWithStallTimeout';
import type { FileTransfer, TransferRequest } from '@/types/adapters/downloads';

import type { DownloadSession } from '../session';
import { isLinkExpired } from '../toDownloadFailure';
import type { RemoteFile } from './remoteFile';

interface TransferOptions extends Pick<TransferRequest, 'path' | 'onProgress'> {
  method: keyof FileTransfer;
  /** True when the request asks for a part of the file. */
  isPartial: boolean;
  headers?: Record<string, string>;
}

async function transferUrl(
  session: DownloadSession,
  { url, validator }: Pick<RemoteFile, 'url' | 'validator'>,
  { method, isPartial, headers, path, onProgress }: TransferOptions,
): Promise<void> {
  const { cookieStore, fileTransfer } = session.adapters;
  const allHeaders = {
    ...(await buildContextHeaders(cookieStore, url, session.requestContext)),
    ...IDENTITY_ENCODING_HEADER,
    ...(isPartial && validator && { 'If-Range': validator }),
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

/** Transfers file natively from its final URL, with the page's headers and the stall timeout. */
export async function transferFile(
  session: DownloadSession,
  file: RemoteFile,
  options: TransferOptions,
): Promise<void> {
  const { adapters, requestContext, signal } = session;
  const { url, finalUrl = url, redirectCount, validator } = file;
  try {
    await transferUrl(session, { url: finalUrl, validator }, options);
  } catch (error) {
    if (!redirectCount || !isLinkExpired(error)) {
      throw error;
    }
    // The redirect target has expired, or was valid for one request, which was the probe.
    const targetUrl = await fetchRedirectTarget(adapters, url, {
      requestContext,
      signal,
      redirectCount,
    });
    await transferUrl(session, { url: targetUrl, validator }, options);
  }
}
