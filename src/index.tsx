import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import React, { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import FailurePage from '@/components/status/FailurePage';
import { AdaptersContext } from '@/hooks/useAdapters';
import AppNavigation from '@/router';
import { type Runtime, startRuntime } from '@/store/startRuntime';
import { fontAssets } from '@/styles/fontAssets';
import { palette } from '@/styles/tokens';
import type { Adapters } from '@/types/adapters';
import { ignoreRejection } from '@/utils/ignoreRejection';

interface RuntimeGateProps {
  getRuntime: () => Promise<Runtime>;
}

interface ReelkeepApp extends RuntimeGateProps {
  App: React.FC;
}

/** Renders the screens once the store holds the persisted state. */
const RuntimeGate: React.FC<RuntimeGateProps> = ({ getRuntime }) => {
  const [runtime, setRuntime] = useState<Runtime>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    getRuntime().then(setRuntime, showBoundary);
  }, [getRuntime, showBoundary]);

  useEffect(() => {
    if (runtime) {
      SplashScreen.hide();
    }
  }, [runtime]);

  return runtime ? (
    <Provider store={runtime.store}>
      <AppNavigation />
    </Provider>
  ) : null;
};

/** Starts the runtime at once, so that downloads also run when the system launches no screen. */
export function createApp(adapters: Adapters): ReelkeepApp {
  void SplashScreen.preventAutoHideAsync();
  let runtimePromise = startRuntime(adapters);
  // RuntimeGate reports a failure, but it mounts only after the fonts load.
  ignoreRejection(runtimePromise);
  const getRuntime = (): Promise<Runtime> => runtimePromise;

  function restartFailedRuntime(): void {
    runtimePromise = runtimePromise.catch(() => startRuntime(adapters));
  }

  const App: React.FC = () => {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        {(areFontsLoaded || fontError) && (
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary
              FallbackComponent={FailurePage}
              onError={() => SplashScreen.hide()}
              onReset={restartFailedRuntime}
            >
              <AdaptersContext value={adapters}>
                <RuntimeGate getRuntime={getRuntime} />
              </AdaptersContext>
            </ErrorBoundary>
          </SafeAreaProvider>
        )}
      </GestureHandlerRootView>
    );
  };

  return { App, getRuntime };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.pageBackground },
});
