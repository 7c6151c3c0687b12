import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushPermission } from '@/components/notifications/PushPermission';
import { EmptyState, IconButton, List, Screen, toastError } from '@/components/ui';
import { itemsOf } from '@/store/api';
import { useNotificationsInfiniteQuery, useReadNotificationMutation, useUnreadNotificationsQuery } from '@/store/notifications';

export default function Notifications(): ReactElement {
  const { t } = useTranslation('notifications');
  const inbox = useNotificationsInfiniteQuery();
  const unread = useUnreadNotificationsQuery().data?.count ?? 0;
  const [markRead] = useReadNotificationMutation();
  const [newest] = itemsOf(inbox.data);
  const readAll = (id: string): void =>
    void markRead({ params: { id }, body: { andOlder: true } })
      .unwrap()
      .catch(toastError);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={newest && unread > 0 && <IconButton icon="checkmark-done" label={t('readAll')} onPress={() => readAll(newest.id)} />}
    >
      <PushPermission offerOnly />
      <List
        grouped
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<EmptyState icon="notifications-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
