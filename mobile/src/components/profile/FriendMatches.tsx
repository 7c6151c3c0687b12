import type { Profile } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchCard } from '@/components/history/MatchCard';
import { EmptyState, List, Section } from '@/components/ui';
import { firstName } from '@/lib/format';
import { usePlayerMatchesInfiniteQuery } from '@/store/profiles';
import { ProfileFacts } from './ProfileFacts';

export function FriendMatches({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('friends');
  const name = firstName(profile.displayName);
  return (
    <List
      query={usePlayerMatchesInfiniteQuery({ params: { id: profile.id } })}
      keyOf={({ id }) => id}
      renderItem={(match) => <MatchCard match={match} userId={profile.id} />}
      header={
        <>
          <ProfileFacts profile={profile} />
          <Section title={t('profile.recent')} />
        </>
      }
      empty={<EmptyState icon="tennisball-outline" title={t('profile.noMatchesTitle')} message={t('profile.noMatchesMessage', { name })} />}
    />
  );
}
