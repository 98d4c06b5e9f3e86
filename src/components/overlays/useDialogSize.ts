import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/components/layout/useKeyboardHeight';
import { spacingScale } from '@/styles/tokens';

const WIDTH_TO_WINDOW_RATIO = 0.88;
const MAX_WIDTH = 400;

/**
 * Returns a dialog's size limits in pt. On iOS, Paper's Surface applies maxWidth and maxHeight
 * to an inner view, where percentages would not refer to the window.
 */
export function useDialogSize(): { width: number; maxHeight: number } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const visibleHeight = height - top - bottom - useKeyboardHeight();

  return {
    width: Math.min(width * WIDTH_TO_WINDOW_RATIO, MAX_WIDTH),
    maxHeight: visibleHeight - 2 * spacingScale.sm,
  };
}
