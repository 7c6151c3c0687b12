import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, QueryView } from '@/components/ui';
import { useSessionsQuery } from '@/store/sessions';
import { SessionCard } from './SessionCard';

export function SessionsTab(): ReactElement {
  const { t } = useTranslation('sessions');
  const query = useSessionsQuery();
  const empty = <EmptyState icon="calendar-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <QueryView query={query}>
      {({ items }) => (
        <List items={items} keyOf={({ id }) => id} renderItem={(session) => <SessionCard session={session} />} empty={empty} />
      )}
    </QueryView>
  );
}
