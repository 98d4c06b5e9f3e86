import { getNameError, normalizeName } from '@/services/library/names';
import type { MediaFile } from '@/types/library';

import type { AppThunk } from '../types';
import { selectMediaRecords } from './selectors';
import { mediaFilesUpdated } from './slice';

/**
 * Renames a file, or returns the user's message for a name that breaks a rule. Only names
 * in the same directory conflict, so the message never reveals a locked name.
 */
export const renameMediaFile =
  ({ id, locked }: MediaFile, text: string): AppThunk<string | undefined> =>
  (dispatch, getState) => {
    const name = normalizeName(text);
    const usedNames = selectMediaRecords(getState())
      .filter(file => file.locked === locked && file.id !== id)
      .map(file => file.name);
    const errorMessage = getNameError(name, usedNames);
    if (errorMessage === undefined) {
      dispatch(mediaFilesUpdated([{ id, name }]));
    }
    return errorMessage;
  };
