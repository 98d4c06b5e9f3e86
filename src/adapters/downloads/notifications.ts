import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PhonePlatform } from '@/types/adapters/device';
import type { Notifications } from '@/types/adapters/downloads';

const CHANNEL_ID = 'download-results';

/** Android also lists the notifications of the foreground service and of the player. */
const FOREIGN_ID_PREFIX = 'expo-notifications://foreign_notifications';

/** The id of the progress text notification on iOS, which has no progress bar. */
export const PROGRESS_NOTIFICATION_ID = 'download-progress';

export function createNativeNotifications(
  platform: PhonePlatform,
): Notifications {
  // In the foreground the Downloads tab already shows the result, so no banner covers the page.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function createChannel(): Promise<void> {
    if (platform === 'android') {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Finished downloads',
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
    }
  }

  return {
    hasPermission: async () =>
      (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    openSystemSettings: () => Linking.openSettings(),
    async showNotification(identifier, content) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        content,
        trigger: platform === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissNotification: ExpoNotifications.dismissNotificationAsync,
    async getDeliveredIds() {
      const delivered =
        await ExpoNotifications.getPresentedNotificationsAsync();
      return delivered
        .map(({ request }) => request.identifier)
        .filter(
          id =>
            id !== PROGRESS_NOTIFICATION_ID &&
            !id.startsWith(FOREIGN_ID_PREFIX),
        );
    },
  };
}
