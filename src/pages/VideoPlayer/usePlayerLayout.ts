import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { controlSizes, spacingScale } from '@/styles/tokens';

const PORTRAIT_OPTION_BAR_HEIGHT = 60;

interface PlayerLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  topInset: number;
  bottomInset: number;
  /** The same on both sides, so that a notch does not push the controls off centre. */
  sideInset: number;
  optionBarHeight: number;
}

/** Returns the measurements, in pt, that the layers of the Video Player share. */
export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isLandscape = width > height;
  const minSideInset = isLandscape ? spacingScale.xxl : spacingScale.gutter;
  return {
    width,
    height,
    isLandscape,
    topInset: Math.max(top, spacingScale.sm),
    bottomInset: Math.max(bottom, spacingScale.sm),
    sideInset: Math.max(left, right, minSideInset),
    optionBarHeight: isLandscape
      ? controlSizes.touchTarget
      : PORTRAIT_OPTION_BAR_HEIGHT,
  };
}
