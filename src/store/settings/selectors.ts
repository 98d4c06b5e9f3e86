import type { Settings } from '@/types/settings';

import type { RootState } from '../types';

export const selectSettings = (state: RootState): Settings => state.settings;
