import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useUnreadNotificationsQuery } from '@/store/notifications';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const count = useUnreadNotificationsQuery().data?.count ?? 0;
  const label = count > 0 ? t('unread', { count }) : t('title');
  return <IconButton icon="notifications-outline" label={label} badge={count} onPress={() => router.push('/notifications')} />;
}
