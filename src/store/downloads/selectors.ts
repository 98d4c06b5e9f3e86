import type { RootState } from '../types';

export const selectActiveTaskCount = (_state: RootState): number => 0;
