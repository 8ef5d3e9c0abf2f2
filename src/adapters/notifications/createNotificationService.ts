import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { t } from '../../i18n/translate';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../services/notificationService';

const CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

function scheduleNotification({ id, fireAt, title, body }: LocalNotification) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: 'default' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

export function createNotificationService(): NotificationService {
  const permissionListeners = new Set<() => void>();
  /**
   * What this process has scheduled, by id, so that an unchanged notification costs no native call.
   * The library's own list cannot serve: it outlives the alarms that a force stop cancels.
   */
  const scheduledSignatures = new Map<string, string>();

  function notifyPermissionListeners() {
    for (const listener of permissionListeners) listener();
  }

  return {
    getPermission,

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      notifyPermissionListeners();
    },

    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
      notifyPermissionListeners();
    },

    openSystemSettings: () => Linking.openSettings(),

    subscribeToPermission(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async schedule(notifications) {
      await createChannel();
      // An alarm that was set without the exact alarm permission stays inexact until it is set again.
      const permission = await getPermission();
      for (const notification of notifications) {
        const signature = JSON.stringify([notification, permission]);
        if (scheduledSignatures.get(notification.id) === signature) continue;
        await scheduleNotification(notification);
        scheduledSignatures.set(notification.id, signature);
      }
    },

    async cancel(id) {
      scheduledSignatures.delete(id);
      await Notifications.cancelScheduledNotificationAsync(id);
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
