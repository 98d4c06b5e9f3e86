import { requireNativeModule } from 'expo';

import { createAndroidDecoderList, createIosDecoderList } from './decoderList';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

/** A phone with H.264 Baseline, Main and High, H.265 Main and Main 10, and no Dolby audio. */
const PROFILES_BY_MIME_TYPE = { 'video/avc': [1, 2, 8], 'video/hevc': [1, 2] };

test.each([
  ['avc', true],
  ['avcHigh10', false],
  ['hevcMain10', true],
  ['ac3', false],
])('on Android, the system decides that %s is %s', (name, expected) => {
  requireNativeModule.mockReturnValue({
    hasDecoder: (mimeType, profile) =>
      mimeType in PROFILES_BY_MIME_TYPE &&
      (profile === null || PROFILES_BY_MIME_TYPE[mimeType].includes(profile)),
  });

  expect(createAndroidDecoderList().hasDecoder(name)).toBe(expected);
});

test.each([
  ['16.7.2', 'eac3', true],
  ['16.7.2', 'opus', false],
  ['17.0', 'opus', true],
  ['26.1', 'vp9', false],
])('on iOS %s, %s is %s', (systemVersion, name, expected) => {
  expect(createIosDecoderList(systemVersion).hasDecoder(name)).toBe(expected);
});
