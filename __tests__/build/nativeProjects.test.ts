import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const COPIED_PATHS = [
  'app.config.ts',
  'index.ts',
  'package.json',
  'plugins',
  'src',
  'tsconfig.json',
];

const copyDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'reelkeep-prebuild-'),
);

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(copyDirectory, relativePath), 'utf8');
}

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath))
    .manifest;
}

/** Returns the permissions that Gradle would merge in from the libraries' own manifests. */
function readLibraryPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map(name =>
      path.join(
        PROJECT_DIRECTORY,
        'node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(fs.existsSync);
  const manifestTexts = manifestPaths.map(manifestPath =>
    fs.readFileSync(manifestPath, 'utf8'),
  );
  return [
    ...manifestTexts
      .join()
      .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
  ].map(match => match[1]);
}

beforeAll(() => {
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(
      path.join(PROJECT_DIRECTORY, copiedPath),
      path.join(copyDirectory, copiedPath),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction',
  );
  runExpo(copyDirectory, ['prebuild', '--no-install']);
});

afterAll(() => fs.rmSync(copyDirectory, { recursive: true }));

describe('the Android manifest', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await readManifest(
      path.join(copyDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('requests only the permissions that a feature uses', () => {
    const declarations = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...readLibraryPermissions(),
      ...declarations.map($ => $['android:name']),
    ]);
    declarations
      .filter($ => $['tools:node'] === 'remove')
      .forEach($ => permissions.delete($['android:name']));

    expect(
      [...permissions]
        .map(name => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE', // Wi-Fi only and network drops
      'ACCESS_WIFI_STATE', // Wi-Fi only
      'DETECT_SCREEN_CAPTURE', // expo-screen-capture registers its callback at launch
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC', // background downloads
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK', // background play
      'INTERNET',
      'POST_NOTIFICATIONS', // download progress
      'READ_EXTERNAL_STORAGE', // deleting an imported original, up to Android 12
      'READ_MEDIA_VIDEO', // deleting an imported original
      'READ_MEDIA_VISUAL_USER_SELECTED', // the same, with access to selected videos
      'RECEIVE_BOOT_COMPLETED', // resuming downloads after a reboot
      'VIBRATE', // haptics
      'WAKE_LOCK', // background downloads
      'WRITE_EXTERNAL_STORAGE', // deleting an imported original, up to Android 12
    ]);
  });

  test.each([
    ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
    ['firebase-messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('removes the permission of %s, %s', (_mavenDependency, permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    });
  });

  test.each([
    ['RNBackgroundActionsTask', 'dataSync'],
    ['ExpoVideoPlaybackService', 'mediaPlayback'],
  ])('declares %s as a %s foreground service', (className, expectedType) => {
    const service = manifest.application[0].service.find(({ $ }) =>
      $['android:name'].endsWith(className),
    );

    expect(service.$['android:foregroundServiceType']).toBe(expectedType);
  });

  test('excludes files from cloud backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('allows plain http', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe(
      'true',
    );
  });

  test('supports picture-in-picture', () => {
    expect(
      manifest.application[0].activity[0].$['android:supportsPictureInPicture'],
    ).toBe('true');
  });
});

test.each(['activityBackground', 'splashscreen_background'])(
  'the Android colour %s is black, so no white frame shows at launch',
  name => {
    expect(
      readGeneratedFile('android/app/src/main/res/values/colors.xml'),
    ).toContain(`<color name="${name}">#000000</color>`);
  },
);

describe('Info.plist', () => {
  const readInfoPlist = () =>
    plist.parse(readGeneratedFile('ios/Reelkeep/Info.plist'));

  test('declares the background modes for playback and deferred downloads', () => {
    expect(readInfoPlist().UIBackgroundModes.sort()).toEqual([
      'audio',
      'fetch',
      'processing',
    ]);
  });

  test('has usage descriptions only for features that exist', () => {
    expect(
      Object.keys(readInfoPlist())
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription', // a page's file input
      'NSLocalNetworkUsageDescription', // expo-dev-client, which removes it from release builds
      'NSMicrophoneUsageDescription', // a page's file input
      'NSPhotoLibraryAddUsageDescription', // the share sheet and a page's image menu
      'NSPhotoLibraryUsageDescription', // import
    ]);
  });

  test('allows plain http', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });

  test('does not expose the document directory to the Files app', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIFileSharingEnabled');
  });
});

test('the iOS app delegate excludes the document directory from backups', () => {
  expect(readGeneratedFile('ios/Reelkeep/AppDelegate.swift')).toContain(
    'isExcludedFromBackup',
  );
});

test('the iOS app has only the app group entitlement', () => {
  const entitlements = plist.parse(
    readGeneratedFile('ios/Reelkeep/Reelkeep.entitlements'),
  );

  expect(Object.keys(entitlements)).toEqual([
    'com.apple.security.application-groups',
  ]);
});

test('a recreated Android activity removes the shared text before super.onCreate', () => {
  expect(
    readGeneratedFile(
      'android/app/src/main/java/app/reelkeep/mobile/MainActivity.kt',
    ),
  ).toMatch(/removeExtra.*super\.onCreate/s);
});

test("the Android assets hold the picker's font", () => {
  const fontDirectory = path.join(
    copyDirectory,
    'android/app/src/main/assets/fonts',
  );

  expect(fs.readdirSync(fontDirectory)).toContain('Inter_400Regular.ttf');
});
