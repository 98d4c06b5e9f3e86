import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { openAddress } from '@/store/browser/thunks';

/** Opens each link that another app shares, and brings the Browser to the front. */
export function useSharedLinks(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { appLinks } = useAdapters();

  useEffect(
    () =>
      appLinks.subscribeToSharedText(text => {
        dispatch(openAddress(text));
        if (!navigation.isFocused()) {
          navigation.navigate('Home', { screen: 'Browser' }, { pop: true });
        }
      }),
    [appLinks, dispatch, navigation],
  );
}
