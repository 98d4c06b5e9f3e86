import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';

import AboutPage from '@/pages/About';
import AudioPlayerPage from '@/pages/AudioPlayer';
import BookmarksPage from '@/pages/Bookmarks';
import PinManagementPage from '@/pages/PinManagement';
import PinRecoveryPage from '@/pages/PinRecovery';
import PinSetupPage from '@/pages/PinSetup';
import VideoPlayerPage from '@/pages/VideoPlayer';
import type { RootStackParams } from '@/types/routes';

import HomeTabs from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Every screen is a card: on iOS a native modal would cover sheets, dialogs and toasts. */
const RootNavigator: React.FC = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="Bookmarks" component={BookmarksPage} />
    <Stack.Screen
      name="VideoPlayer"
      component={VideoPlayerPage}
      options={{
        animation: 'fade',
        gestureEnabled: false,
        autoHideHomeIndicator: true,
        navigationBarHidden: true,
      }}
    />
    <Stack.Screen
      name="AudioPlayer"
      component={AudioPlayerPage}
      options={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}
    />
    <Stack.Screen name="PinSetup" component={PinSetupPage} />
    <Stack.Screen name="PinManagement" component={PinManagementPage} />
    <Stack.Screen name="PinRecovery" component={PinRecoveryPage} />
    <Stack.Screen name="About" component={AboutPage} />
  </Stack.Navigator>
);

export default RootNavigator;
