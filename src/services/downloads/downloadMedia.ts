import type { Variant } from '@/types/candidate';

import { readFileRange } from '../media/fileRange';
import { SIGNATURE_LENGTH } from '../media/mediaSignature';
import { getManifestFormat } from '../streams/getManifestFormat';
import type { Sidecars } from './downloadSidecars';
import { downloadFile } from './files/downloadFile';
import { requireContainer } from './mediaAssertions';
import { type ProbedFile, probeRemoteFile } from './requests/remoteFile';
import { downloadStream } from './segments/downloadStream';
import { hasStoredPlan } from './segments/loadStreamPlan';
import type { DownloadSession } from './session';

export interface DownloadedMedia extends Pick<Sidecars, 'subtitles'> {
  path: string;
  extension: string;
}

/** Deletes the file at path when it is not media, so that a retry downloads it again. */
function describeFile(
  { adapters }: DownloadSession,
  path: string,
): DownloadedMedia {
  try {
    const extension = requireContainer(
      readFileRange(adapters.fileSystem, {
        path,
        offset: 0,
        length: SIGNATURE_LENGTH,
      }),
    );
    return { path, extension, subtitles: [] };
  } catch (error) {
    adapters.fileSystem.deletePath(path);
    throw error;
  }
}

/** Returns variant as a stream when the body of file is a manifest, whatever its URL or content type. */
function toStreamVariant(
  variant: Variant,
  { leadingBytes, sizeBytes, finalUrl }: ProbedFile,
): Variant | undefined {
  const text = new TextDecoder().decode(leadingBytes);
  const format = getManifestFormat(text);
  if (!format) {
    return undefined;
  }
  // A manifest that the probe has read whole is not requested again.
  return leadingBytes.length === sizeBytes
    ? { ...variant, format, url: finalUrl, manifestText: text }
    : { ...variant, format };
}

/** Downloads variant into directory, continuing from whatever earlier runs left there. */
export async function downloadMedia(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<DownloadedMedia> {
  const { fileSystem } = session.adapters;
  if (variant.manifestText || hasStoredPlan(fileSystem, directory)) {
    return downloadStream(session, variant, directory);
  }

  const path = `${directory}/media`;
  if (fileSystem.getFileSize(path) === undefined) {
    const file = await probeRemoteFile(session, variant.url);
    const streamVariant = toStreamVariant(variant, file);
    if (streamVariant) {
      return downloadStream(session, streamVariant, directory);
    }
    // Refuses any other body before it is transferred.
    requireContainer(file.leadingBytes);
    session.progressTracker.addTrack([path]);
    await downloadFile(session, file, path);
  }
  return describeFile(session, path);
}
