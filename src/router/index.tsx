import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import React, { useCallback, useState } from 'react';
import { PaperProvider } from 'react-native-paper';

import ModalHost from '@/components/overlays/ModalHost';
import type { ToastContent } from '@/components/overlays/Toast';
import { ToastContext } from '@/hooks/useToast';
import LockerGuard from '@/pages/Locker/LockerGuard';
import { navigationTheme, paperTheme } from '@/styles/themes';

import RootNavigator from './RootNavigator';
import StateWriteAlert from './StateWriteAlert';
import ToastHost from './ToastHost';

const MemoizedRootNavigator = React.memo(RootNavigator);

/** The navigation tree and the layers above it: portals, the toast and the Locker's guard. */
const AppNavigation: React.FC = () => {
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState('');
  const [toast, setToast] = useState<ToastContent>();
  const handleToastDismiss = useCallback(() => setToast(undefined), []);

  function handleRouteChange(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name ?? '');
    // A toast's action belongs to the screen that showed it.
    setToast(current => (current?.action ? undefined : current));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      <ToastContext value={setToast}>
        <LockerGuard>
          <PaperProvider theme={paperTheme}>
            <ModalHost>
              <MemoizedRootNavigator />
            </ModalHost>
            <StateWriteAlert />
            {toast && (
              <ToastHost
                key={toast.message}
                content={toast}
                routeName={routeName}
                onDismiss={handleToastDismiss}
              />
            )}
          </PaperProvider>
        </LockerGuard>
      </ToastContext>
    </NavigationContainer>
  );
};

export default AppNavigation;
