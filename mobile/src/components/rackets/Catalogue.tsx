import type { RacketShape } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, EmptyState, List, SearchField, useDebounced } from '@/components/ui';
import { useRacketsInfiniteQuery } from '@/store/rackets';
import { RacketRow } from './RacketRow';
import type { CompareToggle } from './useComparison';

const SHAPES = ['round', 'teardrop', 'diamond'] as const;

export function Catalogue({ toggle }: { toggle: CompareToggle }): ReactElement {
  const { t } = useTranslation('rackets');
  const [search, setSearch] = useState('');
  const [shape, setShape] = useState<RacketShape | 'all'>('all');
  const query = useRacketsInfiniteQuery({ query: { q: useDebounced(search.trim()), shape: shape === 'all' ? undefined : shape } });
  return (
    <>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} maxLength={100} />
      <ChipGroup
        hideLabel
        label={t('fact.shape')}
        options={(['all', ...SHAPES] as const).map((value) => ({ value, label: t(`shape.${value}`) }))}
        value={shape}
        onChange={setShape}
      />
      <List
        grouped
        query={query}
        keyOf={({ id }) => id}
        renderItem={(racket) => <RacketRow racket={racket} actions={toggle(racket)} />}
        empty={<EmptyState icon="search" title={t('nothing.title')} message={t('nothing.message')} />}
      />
    </>
  );
}
