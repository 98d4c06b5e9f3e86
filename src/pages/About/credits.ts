export interface Credit {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** The page that has the source and the licence text. */
  url: string;
}

function buildCredit(
  name: string,
  repository: string,
  license = 'MIT',
): Credit {
  return { name, license, url: `https://github.com/${repository}` };
}

export const ASSET_CREDITS: Credit[] = [
  buildCredit('Inter', 'rsms/inter', 'OFL-1.1'),
  buildCredit(
    'Material Design Icons',
    'Templarian/MaterialDesign-Webfont',
    'Apache-2.0',
  ),
  buildCredit('Public Suffix List', 'publicsuffix/list', 'MPL-2.0'),
  buildCredit('third-party-web', 'patrickhulce/third-party-web'),
];

/** One entry for each repository that a dependency comes from, and the native libraries for media and hashing. */
export const LIBRARY_CREDITS: Credit[] = [
  buildCredit('AndroidX Media3', 'androidx/media', 'Apache-2.0'),
  buildCredit('async-mutex', 'DirtyHairy/async-mutex'),
  buildCredit(
    'Background Actions',
    'Rapsssito/react-native-background-actions',
  ),
  buildCredit('Bottom Sheet', 'gorhom/react-native-bottom-sheet'),
  buildCredit('chardet', 'runk/node-chardet'),
  buildCredit('Cookie Manager', 'Preeternal/react-native-cookie-manager'),
  buildCredit('entities', 'fb55/entities', 'BSD-2-Clause'),
  buildCredit('Exodus Bytes', 'ExodusOSS/bytes'),
  buildCredit('Expo', 'expo/expo'),
  buildCredit('Expo Google Fonts', 'expo/google-fonts'),
  buildCredit('FlashList', 'Shopify/flash-list'),
  buildCredit(
    'Gesture Handler',
    'software-mansion/react-native-gesture-handler',
  ),
  buildCredit('hls-parser', 'kuu/hls-parser'),
  buildCredit('Mediabunny', 'Vanilagy/mediabunny', 'MPL-2.0'),
  buildCredit('mpd-parser', 'videojs/mpd-parser', 'Apache-2.0'),
  buildCredit('NetInfo', 'react-native-netinfo/react-native-netinfo'),
  buildCredit('Nitro Modules', 'margelo/nitro'),
  buildCredit('OpenSSL', 'openssl/openssl', 'Apache-2.0'),
  buildCredit('OTP Entry', 'anday2000/react-native-otp-entry'),
  buildCredit('Paper', 'callstack/react-native-paper'),
  buildCredit('Picker', 'react-native-picker/picker'),
  buildCredit('pretty-bytes', 'sindresorhus/pretty-bytes'),
  buildCredit('Progress', 'oblador/react-native-progress'),
  buildCredit('Quick Base64', 'craftzdog/react-native-quick-base64'),
  buildCredit('Quick Crypto', 'margelo/react-native-quick-crypto'),
  buildCredit('React', 'facebook/react'),
  buildCredit('React Error Boundary', 'bvaughn/react-error-boundary'),
  buildCredit('React Native', 'react/react-native'),
  buildCredit('React Navigation', 'react-navigation/react-navigation'),
  buildCredit('React Redux', 'reduxjs/react-redux'),
  buildCredit('Reanimated', 'software-mansion/react-native-reanimated'),
  buildCredit('Redux Persist', 'rt2zz/redux-persist'),
  buildCredit('Redux Toolkit', 'reduxjs/redux-toolkit'),
  buildCredit('Reorderable List', 'omahili/react-native-reorderable-list'),
  buildCredit('Safe Area Context', 'AppAndFlow/react-native-safe-area-context'),
  buildCredit('Screens', 'software-mansion/react-native-screens'),
  buildCredit('Slider', 'callstack/react-native-slider'),
  buildCredit('SVG', 'react-native-community/react-native-svg'),
  buildCredit('tldts', 'remusao/tldts'),
  buildCredit('Vector Icons', 'oblador/react-native-vector-icons'),
  buildCredit('Volume Manager', 'hirbod/react-native-volume-manager'),
  buildCredit('WebView', 'react-native-webview/react-native-webview'),
  buildCredit('Zod', 'colinhacks/zod'),
];
