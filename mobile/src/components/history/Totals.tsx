import type { HistoryFilter } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, Inline } from '@/components/ui';
import { usableData } from '@/components/ui/QueryView';
import { formatChange, joinFacts } from '@/lib/format';
import { useHistoryTotalsQuery } from '@/store/history';

export function Totals({ filter }: { filter: HistoryFilter }): ReactElement | null {
  const { t } = useTranslation('history');
  const totals = usableData(useHistoryTotalsQuery({ query: filter }));
  if (!totals?.matches) return null;
  const { matches, won, lost, levelChange } = totals;
  const rate = won + lost > 0 && `${Math.round((100 * won) / (won + lost))}%`;
  return (
    <Inline testID="history-totals">
      <FigureTile figure={matches} caption={t('totals.matches', { count: matches })} />
      <FigureTile tone="gold" figure={rate || '–'} caption={joinFacts(t('result.won'), `${won}–${lost}`)} />
      <FigureTile tone={levelChange < 0 ? 'coral' : 'green'} figure={formatChange(levelChange)} caption={t('totals.level')} />
    </Inline>
  );
}
