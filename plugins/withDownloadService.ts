import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
];

/** Declares the service of react-native-background-actions as a dataSync foreground service. */
const withDownloadService: ConfigPlugin = config =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    manifestConfig => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        manifestConfig.modResults,
      );
      application.service = [
        ...(application.service ?? []).filter(
          service => service.$['android:name'] !== SERVICE_NAME,
        ),
        {
          $: {
            'android:name': SERVICE_NAME,
            'android:exported': 'false',
            'android:foregroundServiceType': 'dataSync',
          },
        },
      ];
      return manifestConfig;
    },
  );

export default withDownloadService;
