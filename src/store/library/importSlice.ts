import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GalleryOriginal } from '@/types/adapters/library';

import { mediaFilesRemoved } from './slice';

export interface OfferedOriginal extends GalleryOriginal {
  /** The id of the app's copy. */
  mediaFileId: string;
}

/** It outlives the Locker's screen, which closes while Android shows the picker. Never persisted. */
export interface ImportState {
  isImporting: boolean;
  /** Originals of imported videos whose deletion the user has yet to accept or decline. */
  offeredOriginals: OfferedOriginal[];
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
        offeredOriginals: OfferedOriginal[];
      }>,
    ) {
      const { destination, offeredOriginals } = action.payload;
      state[destination] = { isImporting: false, offeredOriginals };
    },
    deletionOfferAnswered(state, action: PayloadAction<ImportDestination>) {
      state[action.payload].offeredOriginals = [];
    },
  },
  // Once the app's copy is deleted, the original is the only one.
  extraReducers: builder =>
    builder.addCase(mediaFilesRemoved, (state, { payload: removedIds }) => {
      for (const importState of Object.values(state)) {
        importState.offeredOriginals = importState.offeredOriginals.filter(
          ({ mediaFileId }) => !removedIds.includes(mediaFileId),
        );
      }
    }),
});

export const { importStarted, importFinished, deletionOfferAnswered } =
  importSlice.actions;
export const mediaImportReducer = importSlice.reducer;
