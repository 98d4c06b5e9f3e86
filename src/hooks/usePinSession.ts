import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectLockerSessionId } from '@/store/locker/selectors';
import { authorizationRevoked } from '@/store/locker/slice';

import { useAppDispatch, useAppSelector } from './redux';

interface PinSession {
  /** A key for the screen's steps, so that relocking discards what was typed. */
  sessionId: number;
  /** Does nothing when the user has already left, as they can during a save. */
  closeScreen: () => void;
}

/** Limits an authorization to the lifetime of the calling screen. */
export function usePinSession(): PinSession {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () => () => {
      dispatch(authorizationRevoked());
    },
    [dispatch],
  );

  return {
    sessionId: useAppSelector(selectLockerSessionId),
    closeScreen() {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
