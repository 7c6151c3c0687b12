import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List } from '@/components/ui';
import { useFriendRequestsInfiniteQuery } from '@/store/friends';
import { RelatedRow } from './RelatedRow';

export function RequestsTab({ onSearch }: { onSearch: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  return (
    <List
      grouped
      query={useFriendRequestsInfiniteQuery()}
      keyOf={({ id }) => id}
      renderItem={({ id, user, direction }) => <RelatedRow user={{ ...user, relation: direction, requestId: id }} />}
      empty={
        <EmptyState
          icon="mail-open-outline"
          title={t('request.emptyTitle')}
          message={t('request.emptyMessage')}
          action={{ label: t('search.open'), icon: 'search', onPress: onSearch }}
        />
      }
    />
  );
}
