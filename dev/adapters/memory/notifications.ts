import type {
  BackgroundWork,
  Notifications,
  NotificationText,
  ProgressNotification,
} from '@/types/adapters/downloads';

export interface MemoryNotifications extends Notifications {
  permission: 'undetermined' | 'granted' | 'denied';
  /** What the user answers to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  delivered: Map<string, NotificationText>;
}

export interface MemoryBackgroundWork extends BackgroundWork {
  /** Present while the foreground service runs. */
  progressNotification?: ProgressNotification;
  isDeferredWorkEnabled: boolean;
  /** Models a deferred launch by the system. */
  runDeferredWork(): Promise<void>;
}

export function createMemoryNotifications(): MemoryNotifications {
  const notifications: MemoryNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    delivered: new Map(),
    hasPermission: async () => notifications.permission === 'granted',
    async requestPermission() {
      notifications.permission = notifications.promptAnswer;
      return notifications.hasPermission();
    },
    async openSystemSettings() {},
    async showNotification(id, text) {
      if (notifications.permission === 'granted') {
        notifications.delivered.set(id, text);
      }
    },
    async dismissNotification(id) {
      notifications.delivered.delete(id);
    },
    getDeliveredIds: async () => [...notifications.delivered.keys()],
  };
  return notifications;
}

export function createMemoryBackgroundWork(): MemoryBackgroundWork {
  const backgroundWork: MemoryBackgroundWork = {
    isDeferredWorkEnabled: false,
    async runDeferredWork() {},
    async showProgress(notification) {
      backgroundWork.progressNotification = notification;
    },
    async stopProgress() {
      backgroundWork.progressNotification = undefined;
    },
    async setDeferredWorkEnabled(isEnabled) {
      backgroundWork.isDeferredWorkEnabled = isEnabled;
    },
    setDeferredWorkHandler(handler) {
      backgroundWork.runDeferredWork = handler;
    },
  };
  return backgroundWork;
}
