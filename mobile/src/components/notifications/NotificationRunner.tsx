import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { deliverPush, pushChannel, type PushMessage } from '@/lib/push';
import { topicsChanged } from '@/store/api';
import { useAppDispatch, useSocketEvent } from '@/store/hooks';
import { useReadNotificationMutation } from '@/store/notifications';
import { describeNotification } from './describe';

/** Here a toast with a button would take a tap that was meant for a pad, or for a request under your QR code. */
const BUSY_SCREEN = /^\/(match\/[^/]+\/(score|camera)|friends|profile)$/;

/** Hands the server's notifications to the push channel, and shows or opens what the channel delivers. */
export function NotificationRunner(): null {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const path = usePathname();
  const [markRead] = useReadNotificationMutation();

  useSocketEvent('notification:new', (notification) => {
    dispatch(topicsChanged(['notifications']));
    const { text, target } = describeNotification(notification);
    void deliverPush({ key: notification.key ?? notification.id, notificationId: notification.id, text, target });
  });

  const receive = useEffectEvent(({ text, target, notificationId }: PushMessage, event: 'arrived' | 'opened') => {
    const open = (): void => {
      if (notificationId) void markRead({ params: { id: notificationId } });
      router.navigate(target);
    };
    if (event === 'opened') return open();
    const stay = path === target || BUSY_SCREEN.test(path);
    toast(text, { icon: 'notifications', action: stay ? undefined : { label: t('open'), onPress: open } });
  });
  useEffect(() => pushChannel.onReceive((message, event) => receive(message, event)), []);

  return null;
}
