import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, EmptyState, List, Notice, SearchField, Segmented, Text, useDebounced } from '@/components/ui';
import { canShowMap } from '@/lib/maps';
import { itemsOf } from '@/store/api';
import { useVenuesInfiniteQuery } from '@/store/venues';
import { CityMatches } from './CityMatches';
import { CourtFilters, MAX_RADIUS_KM, NO_FILTERS } from './CourtFilters';
import type { Place } from './describe';
import { MapPanel } from './MapPanel';
import { useNow } from './useNow';
import { useSearchArea } from './useSearchArea';
import { VenueRow } from './VenueRow';

const MOST_PINS = 300;
const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

export function CourtFinder(): ReactElement {
  const { t } = useTranslation('venues');
  const now = useNow();
  const area = useSearchArea();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [view, setView] = useState<'list' | 'map'>('list');
  const settled = useDebounced(search.trim());
  const q = search && settled;
  const { centre } = area;
  const { radiusKm, ...flags } = filters;

  // A name is looked for everywhere. With no name and no place there is nothing to list but the favourites.
  const idle = !q && !centre && !flags.favorite;
  const around = centre && { lat: centre.lat, lng: centre.lng, radiusKm: q ? undefined : radiusKm };
  const found = useVenuesInfiniteQuery({ query: { ...around, ...flags, q: q || undefined } }, { skip: idle });
  const venues = itemsOf(found.currentData);
  const mappable = centre && !q && canShowMap();
  const mapped = mappable && view === 'map' && venues.length > 0;

  const { hasNextPage, isFetching, isError, fetchNextPage } = found;
  const wantsPins = mapped && hasNextPage && !isFetching && !isError && venues.length < MOST_PINS;
  useEffect(() => {
    if (wantsPins) void fetchNextPage();
  }, [wantsPins, fetchNextPage]);

  const goTo = (place: Place): void => {
    area.choose(place);
    setSearch('');
  };
  const add = { label: t('add.title'), onPress: () => router.push({ pathname: '/venue/new', params: { name: q } }) };
  const clear = { label: t('filters.clear'), onPress: () => setFilters({ ...NO_FILTERS, radiusKm }) };
  const widen = { label: t('filters.widen', { km: MAX_RADIUS_KM }), onPress: () => setFilters({ ...filters, radiusKm: MAX_RADIUS_KM }) };
  const reason = Object.values(flags).includes(true) ? 'noFit' : q ? 'noMatch' : 'noneNear';
  const action = { noFit: clear, noMatch: add, noneNear: radiusKm < MAX_RADIUS_KM ? widen : add }[reason];
  const views = (['list', 'map'] as const).map((value) => ({ value, label: t(`view.${value}`) }));

  return (
    <>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} maxLength={100} />
      <List
        grouped
        query={idle || mapped ? undefined : found}
        keyOf={({ id }) => id}
        renderItem={(venue) => <VenueRow venue={venue} now={now} />}
        header={
          <>
            <CourtFilters area={area} filters={filters} onChange={setFilters} />
            {idle && (
              <Notice icon="navigate-outline" tone={area.problem ? 'gold' : 'neutral'} text={t(`location.${area.problem ?? 'waiting'}`)} />
            )}
            {(!!q || (idle && area.problem)) && <CityMatches q={q} onPick={goTo} />}
            {mappable && <Segmented label={t('view.label')} options={views} value={view} onChange={setView} />}
            {mapped && <MapPanel centre={centre} radiusKm={radiusKm} venues={venues} now={now} />}
            {mapped && hasNextPage && venues.length >= MOST_PINS && (
              <Text variant="caption">{t('map.nearest', { pins: venues.length })}</Text>
            )}
          </>
        }
        empty={
          !idle &&
          !mapped && (
            <EmptyState
              icon="location-outline"
              title={t(`${reason}.title`, { km: radiusKm })}
              message={t(`${reason}.message`)}
              action={action}
            />
          )
        }
        footer={<Button small variant="text" color="muted" label={t('credit')} onPress={() => void Linking.openURL(OSM_COPYRIGHT)} />}
      />
    </>
  );
}
