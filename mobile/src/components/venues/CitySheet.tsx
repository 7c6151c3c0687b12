import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Notice, QueryView, SearchField, Sheet, useDebounced, useTask } from '@/components/ui';
import { locate } from '@/lib/location';
import { useCitiesQuery } from '@/store/venues';
import { CityRow } from './CityRow';
import type { Place } from './describe';

type Props = { title?: string; onChange: (place: Place, kind: 'city' | 'device') => void; onClose: () => void };

/** Mount it to open it. It gives a town, or the device's own position. */
export function CitySheet({ title, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('venues');
  const [search, setSearch] = useState('');
  const [problem, setProblem] = useState<'denied' | 'unavailable'>();
  const cities = useCitiesQuery({ query: { q: useDebounced(search.trim()) } });

  const pick: Props['onChange'] = (place, kind) => {
    onChange(place, kind);
    onClose();
  };
  const findMe = useTask(async () => {
    const result = await locate();
    if (typeof result === 'string') setProblem(result);
    else pick({ ...result, name: t('location.here') }, 'device');
  });

  return (
    <Sheet visible scroll={false} title={title ?? t('city.label')} onClose={onClose}>
      <SearchField label={t('city.search')} value={search} onChangeText={setSearch} maxLength={100} />
      {problem ? (
        <Notice icon="navigate-outline" text={t(`location.${problem}`)} />
      ) : (
        <Button small variant="secondary" icon="navigate-outline" label={t('location.use')} loading={findMe.busy} onPress={findMe.run} />
      )}
      <QueryView query={cities}>
        {({ items }) => (
          <List
            grouped
            items={items}
            keyOf={({ id }) => String(id)}
            renderItem={(city) => <CityRow city={city} onPick={(place) => pick(place, 'city')} />}
            empty={<EmptyState icon="search" title={t('city.none')} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
