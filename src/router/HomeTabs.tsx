import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon, { type IconName } from '@/components/graphics/Icon';
import { useAppSelector } from '@/hooks/redux';
import MiniPlayer from '@/pages/AudioPlayer/MiniPlayer';
import BrowserPage from '@/pages/Browser';
import DownloadsPage from '@/pages/Downloads';
import LibraryPage from '@/pages/Library';
import LockerPage from '@/pages/Locker';
import SettingsPage from '@/pages/Settings';
import { selectActiveTaskCount } from '@/store/downloads/selectors';
import {
  controlSizes,
  fontFamilies,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { HomeTabParams } from '@/types/routes';

const BLUR_INTENSITY = 60;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<HomeTabParams>();

function buildTabOptions(
  label: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} color={color} />
    ),
    tabBarLabel: ({ color }) => (
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        {label}
      </Text>
    ),
  };
}

function formatBadge(count: number): string | undefined {
  if (count === 0) {
    return undefined;
  }
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

function renderTabBar(props: BottomTabBarProps): React.ReactNode {
  return (
    <View style={styles.dock}>
      <MiniPlayer />
      <BottomTabBar {...props} />
    </View>
  );
}

function renderTabBarBackground(): React.ReactNode {
  return (
    <BlurView
      tint="dark"
      intensity={BLUR_INTENSITY}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.tint} />
    </BlurView>
  );
}

/** The five tabs. Their content scrolls under the blurred bar; see useTabBarInset. */
const HomeTabs: React.FC = () => {
  const { bottom } = useSafeAreaInsets();
  const activeTaskCount = useAppSelector(selectActiveTaskCount);

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarBackground: renderTabBarBackground,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: controlSizes.tabBar + bottom },
      }}
    >
      <Tab.Screen
        name="Browser"
        component={BrowserPage}
        options={buildTabOptions('Browser', 'compass', 'compass-outline')}
      />
      <Tab.Screen
        name="Downloads"
        component={DownloadsPage}
        options={{
          ...buildTabOptions(
            'Downloads',
            'download-circle',
            'download-circle-outline',
          ),
          tabBarBadge: formatBadge(activeTaskCount),
          tabBarAccessibilityLabel:
            activeTaskCount > 0
              ? `Downloads, ${activeTaskCount} active`
              : 'Downloads',
        }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryPage}
        options={buildTabOptions(
          'Library',
          'play-box-multiple',
          'play-box-multiple-outline',
        )}
      />
      <Tab.Screen
        name="Locker"
        component={LockerPage}
        options={buildTabOptions('Locker', 'lock', 'lock-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsPage}
        options={buildTabOptions('Settings', 'cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  tint: { flex: 1, backgroundColor: palette.barBackground },
  label: { ...typography.tabLabel, marginHorizontal: -spacingScale.xs },
  badge: {
    fontFamily: fontFamilies.bold,
    fontSize: typography.label.fontSize,
    top: -spacingScale.xs / 2,
    end: -spacingScale.sm,
  },
});

export default HomeTabs;
