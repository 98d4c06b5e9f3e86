import type { AppThunk } from '../types';

export const reconcileLibrary = (): AppThunk<Promise<void>> => async () => {};
