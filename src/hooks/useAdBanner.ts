import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { AdSlotProps } from '@/components/layout/AdSlot';
import { requestBanner } from '@/services/ads/requestBanner';
import { selectIsOnline, selectLifecycleState } from '@/store/device/selectors';
import { selectIsLockerOpen } from '@/store/locker/selectors';
import { selectIsPlayerOpen } from '@/store/playback/selectors';
import type { RootState } from '@/store/types';
import type { AdBanner, AdPlacement } from '@/types/adapters/ads';

import { useAppSelector } from './redux';
import { useAdapters } from './useAdapters';

const selectAreAdsAllowed = (state: RootState): boolean =>
  selectIsOnline(state) &&
  selectLifecycleState(state) !== 'background' &&
  !selectIsLockerOpen(state) &&
  !selectIsPlayerOpen(state);

/** Returns AdSlot's props. Requests one banner each time the screen is focused and ads are allowed. */
export function useAdBanner(placement: AdPlacement): AdSlotProps {
  const { adProvider } = useAdapters();
  const isFocused = useIsFocused();
  const isEnabled = useAppSelector(selectAreAdsAllowed) && isFocused;
  // The previous banner stays until the next response, which avoids a layout shift on each focus.
  const [banner, setBanner] = useState<AdBanner>();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    void requestBanner(adProvider, placement, controller.signal).then(
      nextBanner => {
        if (!controller.signal.aborted) {
          setBanner(nextBanner);
        }
      },
    );
    return () => controller.abort();
  }, [adProvider, isEnabled, placement]);

  return {
    banner: isEnabled ? banner : undefined,
    onFailure: () => setBanner(undefined),
  };
}
