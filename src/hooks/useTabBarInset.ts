import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsMiniPlayerVisible } from '@/store/playback/selectors';
import { controlSizes, spacingScale } from '@/styles/tokens';

import { useAppSelector } from './redux';

const MINI_PLAYER_INSET = controlSizes.miniPlayer + 2 * spacingScale.xs;

/** Returns the height in pt that the tab bar and the mini player cover at the bottom of a tab. */
export function useTabBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isMiniPlayerVisible = useAppSelector(selectIsMiniPlayerVisible);
  return (
    bottom + controlSizes.tabBar + (isMiniPlayerVisible ? MINI_PLAYER_INSET : 0)
  );
}
