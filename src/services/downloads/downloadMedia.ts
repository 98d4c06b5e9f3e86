import type { Variant } from '@/types/candidate';

import type { Sidecars } from './downloadSidecars';
import { downloadFile } from './files/downloadFile';
import { identifyContainer, readSignature } from './mediaSignature';
import { probeFile } from './requests/remoteFile';
import type { DownloadSession } from './session';

export interface DownloadedMedia extends Pick<Sidecars, 'subtitles'> {
  path: string;
  extension: string;
}

function describeFile(
  { adapters }: DownloadSession,
  path: string,
): DownloadedMedia {
  try {
    const extension = identifyContainer(
      readSignature(adapters.fileSystem, path),
    );
    return { path, extension, subtitles: [] };
  } catch (error) {
    adapters.fileSystem.deletePath(path);
    throw error;
  }
}

/** Downloads variant into directory, continuing from whatever earlier runs left there. */
export async function downloadMedia(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<DownloadedMedia> {
  const path = `${directory}/media`;
  if (session.adapters.fileSystem.getFileSize(path) === undefined) {
    const file = await probeFile(session, variant.url);
    identifyContainer(file.leadingBytes);
    session.progressTracker.addTrack([path]);
    await downloadFile(session, file, path);
  }
  return describeFile(session, path);
}
