import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Row, SearchField, Sheet, useDebounced } from '@/components/ui';
import { forMatch, useOwnRacketsQuery, useRacketsInfiniteQuery, type MatchRacket } from '@/store/rackets';
import { RacketRow } from './RacketRow';

type Choice = { value: MatchRacket | null; onChange: (racket: MatchRacket | null) => void };

/** Offers the player's own rackets, which works offline, and the catalogue once they type or if they have none. */
function RacketSheet({ value, onChange, onClose }: Choice & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('rackets');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const own = useOwnRacketsQuery({}).data?.items ?? [];
  const showsOwn = !q && own.length > 0;
  const catalogue = useRacketsInfiniteQuery({ query: { q } }, { skip: showsOwn });

  const pick = (racket: MatchRacket | null): void => {
    onChange(racket);
    onClose();
  };
  const footer = value && <Button grow variant="secondary" label={t('picker.none')} onPress={() => pick(null)} />;
  return (
    <Sheet visible scroll={false} title={t('picker.label')} footer={footer} onClose={onClose}>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} maxLength={100} />
      <List
        grouped
        query={showsOwn ? undefined : catalogue}
        items={showsOwn ? own : undefined}
        keyOf={({ id }) => id}
        renderItem={(racket) => (
          <RacketRow racket={racket} role="radio" checked={racket.id === value?.id} onPress={() => pick(forMatch(racket))} />
        )}
        empty={<EmptyState icon="search" title={t('nothing.title')} message={t('nothing.message')} />}
      />
    </Sheet>
  );
}

/** A row for `Rows` that chooses the player's racket for a match. */
export function RacketPicker({ value, onChange }: Choice): ReactElement {
  const { t } = useTranslation(['rackets', 'common']);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="tennisball-outline" label={t('picker.label')} value={value?.name ?? t('common:optional')} onPress={() => setOpen(true)} />
      {open && <RacketSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
