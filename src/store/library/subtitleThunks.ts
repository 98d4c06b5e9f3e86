import type { AppThunk } from '../types';
import { selectAllSubtitleTracks } from './selectors';
import { subtitleTrackRemoved } from './slice';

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
