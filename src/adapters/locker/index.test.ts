import { createMemoryDeviceAdapters } from '@dev/adapters/memory/device';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { pbkdf2 } from 'react-native-quick-crypto';

import { hashSecret } from '@/services/locker/hashSecret';

import { createNativeLockerAdapters } from '.';

jest.mock('expo-crypto', () => ({ getRandomBytesAsync: jest.fn() }));
jest.mock('expo-device', () => ({ getUptimeAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));
// react-native-quick-crypto implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => ({
  pbkdf2: jest.fn(jest.requireActual('node:crypto').pbkdf2),
}));

const createAdapters = (platform = 'android') =>
  createNativeLockerAdapters(createMemoryDeviceAdapters({ platform }));

const listScreenCaptureCalls = () =>
  Object.keys(ScreenCapture).filter(
    name => ScreenCapture[name].mock?.calls.length > 0,
  );

afterEach(() => jest.clearAllMocks());

test('derives the first PBKDF2-SHA256 vector of RFC 7914', async () => {
  const hexSalt = Buffer.from('salt').toString('hex');

  expect(
    await hashSecret(createAdapters().cryptoProvider, 'passwd', hexSalt, 1),
  ).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
});

test('rejects when the native key derivation fails', async () => {
  pbkdf2.mockImplementationOnce((...parameters) =>
    parameters.at(-1)(new Error('native failure')),
  );

  await expect(
    hashSecret(createAdapters().cryptoProvider, '1234', '00'),
  ).rejects.toThrow('native failure');
});

test('reads an absent key as undefined', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce(null);

  expect(await createAdapters().secureStore.readValue('key')).toBeUndefined();
});

test('rejects when the secure store cannot be read', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error('User interaction is not allowed'),
  );

  await expect(
    createAdapters('ios').secureStore.readValue('key'),
  ).rejects.toThrow('not allowed');
});

test('writes keychain values for this device only', async () => {
  await createAdapters('ios').secureStore.writeValue('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

describe('screenProtection', () => {
  test.each([
    ['android', ['preventScreenCaptureAsync']],
    ['ios', ['preventScreenCaptureAsync', 'enableAppSwitcherProtectionAsync']],
  ])('enabling on %s calls %j', async (platform, expectedCalls) => {
    await createAdapters(platform).screenProtection.setEnabled(true);

    expect(listScreenCaptureCalls()).toEqual(expectedCalls);
  });

  test.each([
    ['android', ['allowScreenCaptureAsync']],
    ['ios', ['allowScreenCaptureAsync', 'disableAppSwitcherProtectionAsync']],
  ])('disabling on %s calls %j', async (platform, expectedCalls) => {
    const { screenProtection } = createAdapters(platform);
    await screenProtection.setEnabled(true);
    jest.clearAllMocks();

    await screenProtection.setEnabled(false);

    expect(listScreenCaptureCalls()).toEqual(expectedCalls);
  });

  test('enabling again uses a new key, which reaches a recreated activity', async () => {
    const { screenProtection } = createAdapters();

    await screenProtection.setEnabled(true);
    await screenProtection.setEnabled(true);

    const [firstCall, secondCall] =
      ScreenCapture.preventScreenCaptureAsync.mock.calls;
    expect(secondCall).not.toEqual(firstCall);
  });

  test('disabling releases every key', async () => {
    const { screenProtection } = createAdapters();
    await screenProtection.setEnabled(true);
    await screenProtection.setEnabled(true);

    await screenProtection.setEnabled(false);

    expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual(
      ScreenCapture.preventScreenCaptureAsync.mock.calls,
    );
  });
});
