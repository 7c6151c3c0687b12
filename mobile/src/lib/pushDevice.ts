import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from './i18n';
import type { PushDevice, PushMessage } from './pushTypes';

const channelId = 'default';

async function post(message: PushMessage, at?: Date): Promise<void> {
  const now = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: message.key,
    content: { title: i18n.t('common:appName'), body: message.text, data: message, sound: true },
    trigger: at ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId } : now,
  });
}

const messageOf = ({ request }: Notifications.Notification): PushMessage => request.content.data as PushMessage;

const scheduled = async (): Promise<string[]> =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const pushDevice: PushDevice = {
  scheduled,
  schedule: (at, message) => post(message, at),
  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),

  async permission({ ask }) {
    // Android asks only once the app has a channel.
    if (Platform.OS === 'android') {
      const channel = { name: i18n.t('notifications:title'), importance: Notifications.AndroidImportance.HIGH };
      await Notifications.setNotificationChannelAsync(channelId, channel);
    }
    const { granted, canAskAgain } = await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync());
    return granted ? 'granted' : ask || !canAskAgain ? 'refused' : 'unasked';
  },

  async present(message) {
    // In the background the system shows a scheduled message without telling the app.
    const shown = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    if (![...shown, ...(await scheduled())].includes(message.key)) await post(message);
  },

  async clear() {
    await Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]);
  },

  // With no notification handler set, the system stays quiet while the app is in front.
  listen({ due, opened }) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      opened(messageOf(response.notification));
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => due(messageOf(notification))),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    open(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
