import type { RootState } from '../types';

export const selectIsPlayerOpen = (state: RootState): boolean =>
  state.playback.session !== undefined;

export const selectIsPlaying = (state: RootState): boolean =>
  state.playback.isPlaying;

export const selectCurrentMediaFileId = (
  state: RootState,
): string | undefined => state.playback.session?.mediaFileId;

export const selectIsMiniPlayerVisible = (state: RootState): boolean =>
  state.playback.session?.kind === 'audio';
