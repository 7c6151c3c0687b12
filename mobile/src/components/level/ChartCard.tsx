import type { LevelChart, LevelRange } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlayerPicker } from '@/components/friends/PlayerPicker';
import { Button, Card, ErrorNotice, Inline, QueryView, Segmented, Tag, Text, Touchable, type QueryState } from '@/components/ui';
import { firstName } from '@/lib/format';
import { isGone } from '@/lib/http';
import { useLevelChartQuery, useLevelRankingQuery } from '@/store/levels';
import { useMe } from '@/store/session';
import { sizes, spacing } from '@/theme';
import { Curves, FRIEND_LINES } from './Curves';
import { PointMatch } from './PointMatch';

const RANGES = ['month', 'quarter', 'year', 'all'] as const;

function useChart(userId: string | undefined, range: LevelRange): QueryState<LevelChart> {
  return useLevelChartQuery({ params: { id: userId ?? '' }, query: { range } }, { skip: !userId });
}

/** `friendId` is laid over the player's curve from the start. */
export function ChartCard({ friendId }: { friendId?: string }): ReactElement {
  const { t } = useTranslation(['level', 'common']);
  const me = useMe();
  const [range, setRange] = useState<LevelRange>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const [picking, setPicking] = useState(false);
  // One place for each line, so that a friend keeps their colour when another is removed.
  const [compared, setCompared] = useState(FRIEND_LINES.map((_, index) => (index === 0 ? friendId : undefined)));
  const everyone = useLevelRankingQuery().data?.items;
  const mine = useChart(me.id, range);
  const theirs = [useChart(compared[0], range), useChart(compared[1], range), useChart(compared[2], range)];
  const failed = theirs.find(({ error, currentData }, index) => compared[index] && error && !currentData);
  const free = compared.indexOf(undefined);
  const place = (index: number, userId?: string): void => setCompared(compared.map((held, at) => (at === index ? userId : held)));

  const draw = (chart: LevelChart): ReactElement => {
    const { points } = chart;
    const selected = points.findIndex(({ matchId }) => matchId === selectedId);
    const shown = selected < 0 ? points.length - 1 : selected;
    const point = points[shown];
    const select = (index: number): void => setSelectedId(points[index]?.matchId);
    const stepTo = (index: number): (() => void) | undefined => points[index] && (() => select(index));
    const friends = theirs.map(({ currentData, error }, index) => (compared[index] && !isGone(error) ? currentData : undefined));
    return (
      <>
        <Curves mine={chart} friends={friends} selected={shown} onSelect={select} />
        {point ? (
          <PointMatch point={point} onEarlier={stepTo(shown - 1)} onLater={stepTo(shown + 1)} />
        ) : (
          <Text variant="caption" center>
            {t('chart.quiet')}
          </Text>
        )}
      </>
    );
  };

  return (
    <Card style={styles.card}>
      <Segmented
        label={t('chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <QueryView compact query={mine}>
        {draw}
      </QueryView>
      {failed && <ErrorNotice error={failed.error} onRetry={failed.refetch} />}
      <Inline wrap style={styles.legend}>
        <Tag label={t('common:you')} />
        {FRIEND_LINES.map(({ tone }, index) => {
          if (!compared[index]) return null;
          const name = everyone?.find(({ id }) => id === compared[index])?.displayName ?? t('chart.friend');
          return (
            <Touchable key={tone} label={t('chart.stopComparing', { name })} onPress={() => place(index)} style={styles.friend}>
              <Tag tone={tone} label={`${firstName(name)} ×`} />
            </Touchable>
          );
        })}
        {free >= 0 && (
          <Button small variant="text" icon="add" label={t('chart.compare')} onPress={() => setPicking(true)} style={styles.add} />
        )}
      </Inline>
      <PlayerPicker
        visible={picking}
        guests={false}
        offerMe={false}
        title={t('chart.compareTitle')}
        taken={compared}
        onPick={(friend) => place(free, friend.userId)}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  legend: { minHeight: sizes.touch, rowGap: 0 },
  friend: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  add: { paddingHorizontal: 0 },
});
