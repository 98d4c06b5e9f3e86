// Lets the local config plugins be written in TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palette } from './src/styles/tokens';

const APP_ID = 'app.reelkeep.mobile';

/**
 * The app itself uses only "photos". The share sheet and the web view's file input and image
 * menu offer the others, and iOS terminates an app that lacks the description.
 */
const USAGE_DESCRIPTIONS = {
  photos:
    'Reelkeep uses your photo library to import the videos you pick, and to delete the originals when you ask it to.',
  savePhotos:
    'This saves a copy to Photos, where anyone who uses this phone can see it.',
  camera: 'This lets you take a photo or video to upload to a website.',
  microphone: 'This records the sound of a video that you upload to a website.',
};

/** Permissions that the template or a library declares and no feature uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // firebase-messaging and installreferrer, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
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
    // Mods run in reverse order, so this one runs after that of expo-notifications.
    './plugins/withoutPushEntitlement',
    '@react-native-vector-icons/material-design-icons',
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-font', { android: { fonts: [PICKER_FONT_PATH] } }],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_DESCRIPTIONS.photos,
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: USAGE_DESCRIPTIONS.microphone,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: USAGE_DESCRIPTIONS.photos,
        savePhotosPermission: USAGE_DESCRIPTIONS.savePhotos,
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
    './plugins/withSingleShareDelivery',
  ],
};

export default config;
