import type { RootState } from '../types';

export const selectIsMiniPlayerVisible = (_state: RootState): boolean => false;
