import { createMemoryDeviceAdapters } from '@dev/adapters/memory/device';
import CookieManager from '@preeternal/react-native-cookie-manager';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import BackgroundService from 'react-native-background-actions';

import { createNativeDownloadAdapters } from '.';

jest.mock('@preeternal/react-native-cookie-manager', () => ({
  getCookieHeader: jest.fn(),
}));
jest.mock('expo/fetch', () => ({
  fetch: jest.fn(async () => ({ status: 302 })),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-background-actions', () => {
  const start = jest.fn(async runTask => void Promise.resolve().then(runTask));
  return {
    start,
    isRunning: () => start.mock.calls.length > 0,
    on: jest.fn(),
    stop: jest.fn(),
    updateNotification: jest.fn(),
  };
});

const NOTIFICATION = { title: 'Sunrise', body: '40%', percent: 40 };

function createAdapters(platform = 'android', lifecycleState = 'active') {
  const device = createMemoryDeviceAdapters({ platform });
  device.appLifecycle.setState(lifecycleState);
  return createNativeDownloadAdapters(device);
}

beforeEach(() => jest.clearAllMocks());

test('a request follows no redirect and adds no cookie', async () => {
  await createAdapters().httpClient.sendRequest({ url: 'https://a.example/' });

  expect(fetch.mock.calls[0][1]).toMatchObject({
    credentials: 'omit',
    redirect: 'manual',
  });
});

test('a request bypasses the disk cache', async () => {
  await createAdapters().httpClient.sendRequest({ url: 'https://a.example/' });

  expect(fetch.mock.calls[0][1].headers).toEqual({
    'Cache-Control': 'no-store',
  });
});

test('an abort rejects a body read that never settles', async () => {
  const reader = { read: () => new Promise(() => {}) };
  fetch.mockResolvedValueOnce({ body: { getReader: () => reader } });
  const controller = new AbortController();
  const response = await createAdapters().httpClient.sendRequest({
    url: 'https://a.example/',
    signal: controller.signal,
  });

  const pendingChunk = response.readChunk();
  controller.abort();

  await expect(pendingChunk).rejects.toThrow('aborted');
});

test('cookies come from the WebKit store on iOS', async () => {
  await createAdapters('ios').cookieStore.getCookieHeader('https://a.example/');

  expect(CookieManager.getCookieHeader).toHaveBeenCalledWith(
    'https://a.example/',
    { iosCookieStore: 'webKit' },
  );
});

test('delivered ids exclude the progress and player notifications', async () => {
  const ids = [
    'task1',
    'download-progress',
    'expo-notifications://foreign_notifications?id=92901',
  ];
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue(
    ids.map(identifier => ({ request: { identifier } })),
  );

  expect(await createAdapters().notifications.getDeliveredIds()).toEqual([
    'task1',
  ]);
});

test('a deferred launch waits for its handler to be set', async () => {
  const { backgroundWork } = createAdapters();
  const handler = jest.fn();

  const launch = TaskManager.defineTask.mock.calls[0][1]();
  backgroundWork.setDeferredWorkHandler(handler);
  await launch;

  expect(handler).toHaveBeenCalledTimes(1);
});

describe('the Android foreground service', () => {
  test('starts once, as dataSync, with a channel name that names no file', async () => {
    const { backgroundWork } = createAdapters();

    await Promise.all(
      [NOTIFICATION, NOTIFICATION].map(backgroundWork.showProgress),
    );

    expect(
      BackgroundService.start.mock.calls.map(([, options]) => options),
    ).toMatchObject([
      { taskTitle: 'Downloads', foregroundServiceType: ['dataSync'] },
    ]);
  });

  test('shows a progress bar', async () => {
    await createAdapters().backgroundWork.showProgress(NOTIFICATION);

    expect(BackgroundService.updateNotification).toHaveBeenCalledWith({
      taskTitle: 'Sunrise',
      taskDesc: '40%',
      progressBar: { max: 100, value: 40, indeterminate: false },
    });
  });

  test('starts again in the foreground after the 6-hour limit', async () => {
    const { backgroundWork } = createAdapters();
    await backgroundWork.showProgress(NOTIFICATION);
    const timeLimitMs = Date.now() + 6 * 3_600_000;
    jest.spyOn(Date, 'now').mockReturnValueOnce(timeLimitMs);

    await backgroundWork.showProgress(NOTIFICATION);

    expect(BackgroundService.start).toHaveBeenCalledTimes(2);
  });

  test('does not start from the background', async () => {
    await createAdapters('android', 'background').backgroundWork.showProgress(
      NOTIFICATION,
    );

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });

  test('is not stopped before it runs its task', async () => {
    const { backgroundWork } = createAdapters();
    const events = [];
    BackgroundService.stop.mockImplementationOnce(() => events.push('stopped'));
    BackgroundService.start.mockImplementationOnce(async runTask => {
      setTimeout(() => {
        events.push('running');
        runTask();
      });
    });

    await Promise.all([
      backgroundWork.showProgress(NOTIFICATION),
      backgroundWork.stopProgress(),
    ]);

    expect(events).toEqual(['running', 'stopped']);
  });
});

test.each([
  ['background', 1],
  ['active', 0],
])(
  'iOS in the %s state posts %i progress notifications',
  async (lifecycleState, expectedCount) => {
    await createAdapters('ios', lifecycleState).backgroundWork.showProgress(
      NOTIFICATION,
    );

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
