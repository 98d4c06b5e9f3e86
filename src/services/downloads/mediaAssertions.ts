import { identifyContainer, isTextDocument } from '../media/mediaSignature';
import { DownloadError } from './errors';

function createNotMediaError(): DownloadError {
  return new DownloadError(
    { errorCode: 'unsupported', errorReason: 'not_media' },
    'response body is not a media container',
  );
}

/** Returns the extension of the container that leadingBytes start. Throws when there is none. */
export function requireContainer(leadingBytes: Uint8Array): string {
  const extension = identifyContainer(leadingBytes);
  if (!extension) {
    throw createNotMediaError();
  }
  return extension;
}

/** The check for segments and sidecars, which need not start with a container signature. */
export function assertNotTextDocument(leadingBytes: Uint8Array): void {
  if (isTextDocument(leadingBytes)) {
    throw createNotMediaError();
  }
}
