import { getSubtitlePath, splitExtension } from '@/services/library/mediaPaths';
import { buildUniqueName, sanitizeMediaName } from '@/services/library/names';
import { tryCleanUp } from '@/services/library/tryCleanUp';
import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';
import { validateSubtitleFile } from '@/services/subtitles/validateSubtitleFile';
import type { PickedDocument } from '@/types/adapters/library';
import type { SubtitleFormat } from '@/types/library';
import { createId } from '@/utils/createId';

import type { AppThunk } from '../types';
import {
  selectAllSubtitleTracks,
  selectMediaRecordById,
  selectSubtitleTracks,
} from './selectors';
import { subtitleTrackAttached, subtitleTrackRemoved } from './slice';

async function readSubtitleDocument(
  document: PickedDocument,
): Promise<{ format: SubtitleFormat; bytes: Uint8Array }> {
  try {
    const format = validateSubtitleFile(document);
    const bytes = await document.readBytes();
    parseSubtitleFile(bytes);
    return { format, bytes };
  } finally {
    tryCleanUp(document.deleteCopy);
  }
}

/**
 * Opens the file picker, then attaches and selects the chosen file, also when the Locker
 * has closed meanwhile. Resolves to false on Cancel; a bad file rejects with SubtitleFileError.
 */
export const attachSubtitleFile =
  (mediaFileId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { adapters, flushState }) => {
    const document = await adapters.documentPicker.pickDocument();
    if (!document) {
      return false;
    }
    const { format, bytes } = await readSubtitleDocument(document);

    // Nothing is awaited from here to the dispatch, so the file cannot move in between.
    const mediaFile = selectMediaRecordById(getState(), mediaFileId);
    if (!mediaFile) {
      return false;
    }
    const id = createId();
    const path = getSubtitlePath(mediaFile, id, format);
    const label = buildUniqueName(
      sanitizeMediaName(splitExtension(document.name).stem),
      selectSubtitleTracks(getState(), mediaFileId).map(track => track.label),
    );
    try {
      adapters.fileSystem.writeFile(path, bytes);
    } catch (error) {
      adapters.fileSystem.deletePath(path);
      throw error;
    }
    dispatch(subtitleTrackAttached({ id, mediaFileId, label, format, path }));
    await flushState();
    return true;
  };

/** Deletes a track and its file; does nothing for an unknown trackId. */
export const removeSubtitleTrack =
  (trackId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters, flushState }) => {
    const track = selectAllSubtitleTracks(getState()).find(
      ({ id }) => id === trackId,
    );
    if (track) {
      adapters.fileSystem.deletePath(track.path);
      dispatch(subtitleTrackRemoved(track));
      await flushState();
    }
  };
