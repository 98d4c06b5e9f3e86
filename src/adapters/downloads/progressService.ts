import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import BackgroundService from 'react-native-background-actions';

import { palette } from '@/styles/tokens';
import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  BackgroundWork,
  ProgressNotification,
} from '@/types/adapters/downloads';

import { PROGRESS_NOTIFICATION_ID } from './notifications';

const SERVICE_START_TIMEOUT_MS = 5000;

/** Android 15 stops a dataSync service after this time; the library still reports that it runs. */
const SERVICE_TIME_LIMIT_MS = 6 * 3_600_000;

const SERVICE_OPTIONS: Parameters<typeof BackgroundService.start>[1] = {
  taskName: 'Downloads',
  // Android keeps these two as the channel's name and description, so they name no file.
  taskTitle: 'Downloads',
  taskDesc: 'Download progress',
  // The config plugin of expo-notifications generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: palette.accentFill,
  foregroundServiceType: ['dataSync'],
};

/** Resolves once the service runs its task: Android crashes an app that stops it earlier. */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SERVICE_START_TIMEOUT_MS);
    const pendingStart: Promise<void> = BackgroundService.start(() => {
      clearTimeout(timer);
      // isRunning() is true only after pendingStart has resolved.
      resolve(pendingStart);
      // The library stops the service when this promise resolves.
      return new Promise(() => {});
    }, SERVICE_OPTIONS).catch(reject);
  });
}

function updateAndroidNotification({
  title,
  body,
  percent,
}: ProgressNotification): Promise<void> {
  return BackgroundService.updateNotification({
    taskTitle: title,
    taskDesc: body,
    progressBar: {
      max: 100,
      value: percent ?? 0,
      indeterminate: percent === undefined,
    },
  });
}

async function updateIosNotification(
  { title, body }: ProgressNotification,
  isForeground: boolean,
): Promise<void> {
  if (isForeground) {
    await ExpoNotifications.dismissNotificationAsync(PROGRESS_NOTIFICATION_ID);
  } else {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: PROGRESS_NOTIFICATION_ID,
      content: { title, body, interruptionLevel: 'passive' },
      trigger: null,
    });
  }
}

/** A foreground service on Android; on iOS, about 30 s of run time and a text notification. */
export function createProgressService({
  platform,
  appLifecycle,
}: DeviceAdapters): Pick<BackgroundWork, 'showProgress' | 'stopProgress'> {
  const mutex = new Mutex();
  let startTimeMs = 0;

  // After iOS ends the background time, the library would still report that it runs.
  BackgroundService.on('expiration', () => void BackgroundService.stop());

  async function restartService(): Promise<void> {
    if (BackgroundService.isRunning()) {
      await BackgroundService.stop();
    }
    await startService();
    startTimeMs = Date.now();
  }

  async function showProgress(
    notification: ProgressNotification,
  ): Promise<void> {
    // Android 12 refuses to start a foreground service from the background.
    const isForeground = appLifecycle.getState() === 'active';
    const hasTimedOut = Date.now() - startTimeMs >= SERVICE_TIME_LIMIT_MS;
    if (isForeground && (hasTimedOut || !BackgroundService.isRunning())) {
      await restartService();
    }
    if (platform === 'ios') {
      await updateIosNotification(notification, isForeground);
    } else if (BackgroundService.isRunning()) {
      await updateAndroidNotification(notification);
    }
  }

  async function stopProgress(): Promise<void> {
    await BackgroundService.stop();
    await ExpoNotifications.dismissNotificationAsync(PROGRESS_NOTIFICATION_ID);
  }

  return {
    showProgress: notification =>
      mutex.runExclusive(() => showProgress(notification)),
    stopProgress: () => mutex.runExclusive(stopProgress),
  };
}
