import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GalleryOriginal } from '@/types/adapters/library';

/** It outlives the Locker's screen, which closes while Android shows the picker. Never persisted. */
export interface ImportState {
  isImporting: boolean;
  /** Originals of imported videos whose deletion the user has yet to accept or decline. */
  offeredOriginals: GalleryOriginal[];
}

export type ImportDestination = 'library' | 'locker';

const initialState: Record<ImportDestination, ImportState> = {
  library: { isImporting: false, offeredOriginals: [] },
  locker: { isImporting: false, offeredOriginals: [] },
};

const importSlice = createSlice({
  name: 'mediaImport',
  initialState,
  reducers: {
    importStarted(state, action: PayloadAction<ImportDestination>) {
      state[action.payload].isImporting = true;
    },
    importFinished(
      state,
      action: PayloadAction<{
        destination: ImportDestination;
        offeredOriginals: GalleryOriginal[];
      }>,
    ) {
      const { destination, offeredOriginals } = action.payload;
      state[destination] = { isImporting: false, offeredOriginals };
    },
    deletionOfferAnswered(state, action: PayloadAction<ImportDestination>) {
      state[action.payload].offeredOriginals = [];
    },
  },
});

export const { importStarted, importFinished, deletionOfferAnswered } =
  importSlice.actions;
export const mediaImportReducer = importSlice.reducer;
