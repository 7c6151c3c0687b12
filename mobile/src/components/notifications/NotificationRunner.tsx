import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { deliverPush, pushChannel, type PushMessage } from '@/lib/push';
import { topicsChanged } from '@/store/api';
import { useAppDispatch, useSocketEvent } from '@/store/hooks';
import { useReadNotificationMutation } from '@/store/notifications';
import { describeNotification } from './describe';

/** A toast with a button would sit on the pads, and take a tap that was meant as a point. */
const ON_COURT = /^\/match\/[^/]+\/(score|camera)$/;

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
    const stay = path === target || ON_COURT.test(path);
    toast(text, { icon: 'notifications', action: stay ? undefined : { label: t('open'), onPress: open } });
  });
  useEffect(() => pushChannel.onReceive((message, event) => receive(message, event)), []);

  return null;
}
