// Lets the local config plugins be written in TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palette } from './src/styles/tokens';

const APP_ID = 'app.reelkeep.mobile';

const PHOTOS_USAGE_DESCRIPTION =
  'Reelkeep uses your photo library to import the videos you pick, and to delete the originals when you ask it to.';

/** Permissions that the template or a library declares and no feature uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
];

/** Android's picker finds a font only among the APK's assets, not among those loaded at run time. */
const PICKER_FONT_PATH =
  './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';

const config: ExpoConfig = {
  name: 'Reelkeep',
  slug: 'reelkeep',
  scheme: 'reelkeep',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './src/assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.pageBackground,
  primaryColor: palette.accentFill,
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: palette.accentFill,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // Only the Video Player unlocks landscape.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
      // Users browse and download from plain http:// sites too.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  plugins: [
    '@react-native-vector-icons/material-design-icons',
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-font', { android: { fonts: [PICKER_FONT_PATH] } }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USAGE_DESCRIPTION,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_USAGE_DESCRIPTION,
        savePhotosPermission: false,
        granularPermissions: ['video'],
      },
    ],
    [
      'expo-notifications',
      { icon: './src/assets/notification-icon.png', color: palette.accentFill },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: {
          enabled: true,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './src/assets/logo.png',
        imageWidth: 96,
        backgroundColor: palette.pageBackground,
      },
    ],
    [
      'expo-video',
      { supportsBackgroundPlayback: true, supportsPictureInPicture: true },
    ],
    'react-native-quick-crypto',
    './plugins/withBackupExclusion',
    './plugins/withDownloadService',
  ],
};

export default config;
