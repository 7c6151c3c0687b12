import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateTimeField, List, QueryView, Row, Rows, SearchField, Sheet, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';
import { useHistoryChoicesQuery } from '@/store/history';
import { daysBetween, periodFilter, PERIODS, type Choice, type FilterKind } from './filters';

type Props<Kind = FilterKind> = { kind: Kind; value: Choice | undefined; onPick: (choice: Choice | undefined) => void };

function ChoiceRow({ choice, value, onPick }: Omit<Props, 'kind'> & { choice?: Choice }): ReactElement {
  const { t } = useTranslation('history');
  const label = choice?.label ?? t('filter.any');
  return <Row role="radio" label={label} detail={choice?.detail} checked={choice?.key === value?.key} onPress={() => onPick(choice)} />;
}

function DayRange({ onPick }: Pick<Props, 'onPick'>): ReactElement {
  const { t } = useTranslation('history');
  const dates = useDates();
  const [today] = useState(() => new Date());
  const [from, setFrom] = useState(() => subMonths(today, 1));
  const [to, setTo] = useState(today);
  const apply = (): void => onPick({ key: 'custom', label: `${dates.date(from)} – ${dates.date(to)}`, filter: daysBetween(from, to) });
  return (
    <>
      <DateTimeField mode="date" label={t('filter.from')} value={from} max={today} onChange={setFrom} />
      <DateTimeField mode="date" label={t('filter.to')} value={to} max={today} onChange={setTo} />
      <Button label={t('filter.apply')} onPress={apply} />
    </>
  );
}

function FixedChoices({ kind, ...picking }: Props<Exclude<FilterKind, 'player' | 'venue'>>): ReactElement {
  const { t } = useTranslation('history');
  const { t: scoring } = useTranslation('scoring');
  const [now] = useState(() => new Date());
  const [byDays, setByDays] = useState(false);
  const choices: Record<typeof kind, Choice[]> = {
    result: (['won', 'lost', 'unfinished'] as const).map((key) => ({ key, label: t(`result.${key}`), filter: { result: key } })),
    format: (['standard', 'americano', 'fast4'] as const).map((key) => ({ key, label: scoring(`format.${key}`), filter: { format: key } })),
    rated: (['ratedOnly', 'unratedOnly'] as const).map((key) => ({
      key,
      label: t(`filter.${key}`),
      filter: { rated: String(key === 'ratedOnly') },
    })),
    period: PERIODS.map((key) => ({ key, label: t(`filter.${key}`), filter: periodFilter(key, now) })),
  };
  if (byDays) return <DayRange onPick={picking.onPick} />;
  return (
    <Rows>
      <ChoiceRow {...picking} />
      {choices[kind].map((choice) => (
        <ChoiceRow key={choice.key} choice={choice} {...picking} />
      ))}
      {kind === 'period' && <Row label={t('filter.custom')} onPress={() => setByDays(true)} />}
    </Rows>
  );
}

/** The players or venues that the history holds. */
function MetChoices({ kind, ...picking }: Props<'player' | 'venue'>): ReactElement {
  const { t } = useTranslation('history');
  const query = useHistoryChoicesQuery();
  const [search, setSearch] = useState('');
  const players = query.data?.players.map(({ userId, name, matches }): Choice => ({
    key: userId ?? `guest ${name}`,
    label: name,
    detail: joinFacts(!userId && t('filter.guest'), t('matches', { count: matches })),
    filter: userId ? { playerId: userId } : { guestName: name },
  }));
  const venues = query.data?.venues.map(({ id, name, matches }): Choice => ({
    key: id,
    label: name,
    detail: t('matches', { count: matches }),
    filter: { venueId: id },
  }));
  const found =
    (kind === 'player' ? players : venues)?.filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase())) ?? [];
  return (
    <>
      <SearchField label={t('filter.find')} value={search} onChangeText={setSearch} />
      <List
        grouped
        items={[undefined, ...found]}
        keyOf={(choice) => choice?.key ?? ''}
        renderItem={(choice) => <ChoiceRow choice={choice} {...picking} />}
        footer={
          <QueryView compact query={query}>
            {() =>
              found.length === 0 && (
                <Text variant="caption" center>
                  {t('filter.noChoices')}
                </Text>
              )
            }
          </QueryView>
        }
      />
    </>
  );
}

export function FilterSheet({ kind, onClose, ...picking }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const isMet = kind === 'player' || kind === 'venue';
  return (
    <Sheet visible title={t(`filter.${kind}`)} scroll={!isMet} onClose={onClose}>
      {isMet ? <MetChoices kind={kind} {...picking} /> : <FixedChoices kind={kind} {...picking} />}
    </Sheet>
  );
}
