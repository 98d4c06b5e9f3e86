import { getSubtitlePath } from '@/services/library/mediaPaths';
import { prepareMediaDirectory } from '@/services/library/prepareMediaDirectory';
import { mediaFilesAdded, subtitleTrackAttached } from '@/store/library/slice';
import type { RootStore } from '@/store/types';
import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaFile, SubtitleTrack } from '@/types/library';
import { createId } from '@/utils/createId';

import { buildMediaFile } from './buildMediaFile';

export const SAMPLE_SRT = '1\n00:00:01,000 --> 00:00:03,000\nHello\n';

/** Adds one record for each item of overrides, with placeholder bytes as its media and thumbnail. */
export function seedMediaFiles(
  store: RootStore,
  fileSystem: FileSystem,
  overrides: Partial<MediaFile>[],
): MediaFile[] {
  const mediaFiles = overrides.map(buildMediaFile);
  for (const { id, locked, path, thumbnailPath } of mediaFiles) {
    prepareMediaDirectory(fileSystem, locked);
    fileSystem.writeFile(path, `media of ${id}`);
    if (thumbnailPath) {
      fileSystem.writeFile(thumbnailPath, `thumbnail of ${id}`);
    }
  }
  store.dispatch(
    mediaFilesAdded(
      mediaFiles.map(mediaFile => ({ mediaFile, subtitleTracks: [] })),
    ),
  );
  return mediaFiles;
}

/** Attaches and selects an SRT track. */
export function seedSubtitleTrack(
  store: RootStore,
  fileSystem: FileSystem,
  mediaFile: MediaFile,
  { label = 'English', content = SAMPLE_SRT } = {},
): SubtitleTrack {
  const id = createId();
  const track: SubtitleTrack = {
    id,
    mediaFileId: mediaFile.id,
    label,
    format: 'srt',
    path: getSubtitlePath(mediaFile, id, 'srt'),
  };
  fileSystem.writeFile(track.path, content);
  store.dispatch(subtitleTrackAttached(track));
  return track;
}
