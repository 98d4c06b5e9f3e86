import { useWindowDimensions } from 'react-native';

import type { MediaLayout } from '@/types/library';

const MIN_GRID_COLUMN_COUNT = 2;
const MAX_CARD_WIDTH = 260;

/** Uses the window's shorter side, so that rotating the Video Player does not reset the list behind it. */
export function useColumnCount(layout: MediaLayout): number {
  const { width, height } = useWindowDimensions();
  const gridColumnCount = Math.ceil(Math.min(width, height) / MAX_CARD_WIDTH);

  return layout === 'list'
    ? 1
    : Math.max(gridColumnCount, MIN_GRID_COLUMN_COUNT);
}
