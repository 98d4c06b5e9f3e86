import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
}));

test("disables NetInfo's own reachability request", () => {
  createNativeNetworkMonitor('ios');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  ['android', true, true, true],
  ['android', true, false, false],
  ['android', false, false, false],
  ['ios', true, false, true],
  ['ios', null, false, true],
  ['ios', false, false, false],
])(
  'on %s, isConnected %s and isInternetReachable %s give isOnline %s',
  async (platform, isConnected, isInternetReachable, expected) => {
    NetInfo.fetch.mockResolvedValue({
      type: 'wifi',
      isConnected,
      isInternetReachable,
    });

    expect(
      (await createNativeNetworkMonitor(platform).getState()).isOnline,
    ).toBe(expected);
  },
);

test.each([
  ['wifi', true],
  ['ethernet', true],
  ['cellular', false],
  ['unknown', false],
])('a %s connection gives isWifi %s', async (type, expected) => {
  NetInfo.fetch.mockResolvedValue({ type, isConnected: true });

  expect((await createNativeNetworkMonitor('android').getState()).isWifi).toBe(
    expected,
  );
});
