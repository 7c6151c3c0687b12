import type { AppNotification } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, Row, Tag, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useReadNotificationMutation } from '@/store/notifications';
import { describeNotification } from './describe';

export function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const { t } = useTranslation('notifications');
  const dates = useDates();
  const [markRead] = useReadNotificationMutation();
  const { id, read, createdAt } = notification;
  const { icon, tone, text, target } = describeNotification(notification);
  const open = (): void => {
    if (!read) void markRead({ params: { id } });
    router.push(target);
  };
  const detail = (
    <>
      {!read && <Tag tone="lime" label={t('new')} />}
      <Text variant="caption">{dates.ago(createdAt)}</Text>
    </>
  );
  return <Row leading={<IconDisc icon={icon} tone={read ? 'neutral' : tone} />} label={text} detail={detail} onPress={open} />;
}
