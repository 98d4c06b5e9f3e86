import React from 'react';
import { StyleSheet, View } from 'react-native';

import Logo from '@/components/graphics/Logo';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectHasAccess,
  selectIsScreenCovered,
} from '@/store/locker/selectors';
import { activityReported } from '@/store/locker/slice';
import { palette } from '@/styles/tokens';

const LOGO_SIZE = 96;

/** Wraps every screen and portal: reports touches as activity, and covers the app switcher. */
const LockerGuard: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasAccess);
  const isScreenCovered = useAppSelector(selectIsScreenCovered);

  /** Returns false, which leaves the touch to the view under it. */
  function handleTouchStart(): boolean {
    if (hasAccess) {
      dispatch(activityReported());
    }
    return false;
  }

  return (
    <View
      testID="locker-guard"
      onStartShouldSetResponderCapture={handleTouchStart}
      style={styles.guard}
    >
      {children}
      {isScreenCovered && (
        <View testID="privacy-cover" style={styles.cover}>
          <Logo size={LOGO_SIZE} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  guard: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.pageBackground,
  },
});

export default LockerGuard;
