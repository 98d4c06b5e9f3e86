import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useAppDispatch } from '@/hooks/redux';
import { lockerClosed } from '@/store/locker/slice';

/** Closes the Locker before another tab is drawn. A player pushed over the tab leaves it open. */
export function useRelockOnTabChange(): void {
  const dispatch = useAppDispatch();
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index].name === 'Locker',
  );

  useLayoutEffect(() => {
    if (!isTabSelected) {
      return undefined;
    }
    return () => {
      dispatch(lockerClosed());
    };
  }, [dispatch, isTabSelected]);
}
