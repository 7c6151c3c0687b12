import type { Position } from '@padel/rules';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Row, SearchField, Sheet, useDebounced } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { locate } from '@/lib/location';
import { itemsOf } from '@/store/api';
import { useVenuesInfiniteQuery } from '@/store/venues';
import { venueSummary } from './describe';

export type PickedVenue = { id: string; name: string };
export type VenueChoice = { value: PickedVenue | null | undefined; onChange: (venue: PickedVenue | null) => void };

/** Mount it to open it. Before a search it offers the player's own venues, then those nearby. */
export function VenueSheet({ value, onChange, onClose }: VenueChoice & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('venues');
  const [search, setSearch] = useState('');
  const [here, setHere] = useState<Position>();
  const q = useDebounced(search.trim());
  const mine = useVenuesInfiniteQuery({ query: { mine: true } });
  const found = useVenuesInfiniteQuery({ query: { ...here, q: q || undefined } }, { skip: !q && !here });

  useEffect(() => {
    void locate({ ask: false }).then((result) => typeof result === 'object' && setHere(result));
  }, []);

  const own = itemsOf(mine.data);
  const nearby = here ? itemsOf(found.currentData).filter(({ id }) => !own.some((venue) => venue.id === id)) : [];
  const pick = (venue: PickedVenue | null): void => {
    onChange(venue);
    onClose();
  };
  const add = (): void => {
    onClose();
    router.push({ pathname: '/venue/new', params: { name: q, then: 'back' } });
  };

  return (
    <Sheet
      visible
      scroll={false}
      title={t('picker.label')}
      onClose={onClose}
      footer={value && <Button grow variant="secondary" label={t('picker.none')} onPress={() => pick(null)} />}
    >
      <SearchField label={t('picker.search')} value={search} onChangeText={setSearch} maxLength={100} />
      <List
        grouped
        query={q ? found : mine}
        items={q ? undefined : [...own, ...nearby]}
        keyOf={({ id }) => id}
        renderItem={(venue) => (
          <Row
            icon={venue.favorite ? 'heart' : 'location-outline'}
            label={venue.name}
            detail={joinFacts(venueSummary(t, venue), venue.address)}
            checked={venue.id === value?.id}
            onPress={() => pick({ id: venue.id, name: venue.name })}
          />
        )}
        empty={
          q ? (
            <EmptyState
              icon="search"
              title={t('noMatch.title')}
              message={t('noMatch.message')}
              action={{ label: t('add.title'), onPress: add }}
            />
          ) : (
            <EmptyState icon="location-outline" title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />
          )
        }
      />
    </Sheet>
  );
}
