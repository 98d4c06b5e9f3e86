// Lets this file import the app's config, which is TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../app.config';

/** The fields that a development build reads from the server. Its native project comes from the root. */
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  platforms: appConfig.platforms,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  backgroundColor: appConfig.backgroundColor,
  android: { package: appConfig.android?.package },
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
};

export default config;
