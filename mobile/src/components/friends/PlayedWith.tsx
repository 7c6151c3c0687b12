import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, Section } from '@/components/ui';
import { useFriendSuggestionsQuery } from '@/store/friends';
import { RelatedRow } from './RelatedRow';

/** Suggests the people you shared a court with, or with `among` only those of one match. */
export function PlayedWith({ among }: { among?: readonly (string | null)[] }): ReactElement | null {
  const { t } = useTranslation('friends');
  const { data } = useFriendSuggestionsQuery();
  const people = data?.items.filter(({ id }) => !among || among.includes(id)) ?? [];
  if (people.length === 0) return null;
  return (
    <Section title={t('playedWith')}>
      <Rows>
        {people.map((user) => (
          <RelatedRow key={user.id} user={user} fact={t('record.played', { count: user.played })} />
        ))}
      </Rows>
    </Section>
  );
}
