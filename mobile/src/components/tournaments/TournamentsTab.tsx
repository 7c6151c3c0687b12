import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateCard, EmptyState, List, openLink, SearchField, Tag, useDebounced } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useTournamentsInfiniteQuery } from '@/store/tournaments';
import { noonOf, STANDING_TONES, standingOf } from './standing';

export function TournamentsTab(): ReactElement {
  const { t } = useTranslation('tournaments');
  const [search, setSearch] = useState('');
  const [mine, setMine] = useState(false);
  const q = useDebounced(search.trim());
  const query = useTournamentsInfiniteQuery({ query: { q, mine } });
  const federationUrl = query.data?.pages[0]?.federationUrl;
  const emptiness = q ? 'search' : mine ? 'mine' : 'all';
  const visitFederation = federationUrl && !mine ? { label: t('empty.visit'), onPress: () => openLink(federationUrl) } : undefined;
  return (
    <>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} maxLength={100} />
      <ChipGroup
        hideLabel
        label={t('filter.label')}
        options={[
          { value: false, label: t('filter.all') },
          { value: true, label: t('filter.mine') },
        ]}
        value={mine}
        onChange={setMine}
      />
      <List
        query={query}
        keyOf={({ id }) => id}
        renderItem={(tournament) => (
          <DateCard
            color="violet"
            date={noonOf(tournament.startDate)}
            title={tournament.name}
            facts={joinFacts(tournament.category, tournament.venue)}
            trailing={<Tag label={t(`standing.${standingOf(tournament)}`)} tone={STANDING_TONES[standingOf(tournament)]} />}
            onPress={() => router.push(`/tournament/${tournament.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="trophy-outline"
            tone="violet"
            title={t(`empty.${emptiness}.title`)}
            message={t(`empty.${emptiness}.message`)}
            action={visitFederation}
          />
        }
      />
    </>
  );
}
