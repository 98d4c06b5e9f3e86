import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampNumber } from '@/utils/clampNumber';

const MIN_KEY_DIAMETER = 52;
const MAX_KEY_DIAMETER = 72;
const KEY_TO_SCREEN_HEIGHT_RATIO = 0.098;
const HALO_TO_KEY_RATIO = 1.2;
const GAP_TO_KEY_RATIO = 0.19;

interface PinPadSizes {
  keyDiameter: number;
  haloDiameter: number;
  gap: number;
}

/** Returns sizes in pt with which a PIN screen fits the phone's height without scrolling. */
export function usePinPadSizes(): PinPadSizes {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyDiameter = clampNumber(
    Math.floor((height - top - bottom) * KEY_TO_SCREEN_HEIGHT_RATIO),
    MIN_KEY_DIAMETER,
    MAX_KEY_DIAMETER,
  );
  return {
    keyDiameter,
    haloDiameter: Math.round(keyDiameter * HALO_TO_KEY_RATIO),
    gap: Math.round(keyDiameter * GAP_TO_KEY_RATIO),
  };
}
