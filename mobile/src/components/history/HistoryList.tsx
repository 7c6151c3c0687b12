import type { HistoryFilter, Match } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, List, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { isUnreachable } from '@/lib/http';
import { itemsOf } from '@/store/api';
import { olderThan, useSavedHistory, useSaveHistory } from '@/store/history-saved';
import { spacing } from '@/theme';
import { KeptNotes } from './KeptNotes';
import { MatchCard } from './MatchCard';
import { Totals } from './Totals';
import { useOwnMatches } from './useOwnMatches';

export function HistoryList({ filter, onClear }: { filter: HistoryFilter; onClear: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const dates = useDates();
  const { query, matches: loaded, isUnsent } = useOwnMatches(filter);
  const isFiltered = Object.keys(filter).length > 0;
  useSaveHistory(isFiltered ? undefined : query.currentData);
  const saved = useSavedHistory(!isFiltered && !!query.hasNextPage && isUnreachable(query.error));
  const listed = itemsOf<Match>(query.currentData);
  const matches = [...loaded, ...olderThan(listed, saved).filter((match) => !isUnsent(match))];
  const monthOf = (match: Match | undefined): string | undefined =>
    match && (match.endedAt ? dates.month(match.endedAt) : t('summary.live'));

  const renderMatch = (match: Match, index: number): ReactElement => (
    <Column gap="sm">
      {monthOf(match) !== monthOf(matches[index - 1]) && (
        <Text variant="overline" heading={2} style={styles.month}>
          {monthOf(match)}
        </Text>
      )}
      <MatchCard match={match} unsent={isUnsent(match)} />
      {!!filter.q && (
        <Text variant="caption" numberOfLines={3} style={styles.note}>
          {match.note}
        </Text>
      )}
    </Column>
  );
  const header = (
    <>
      <Totals filter={filter} />
      {!isFiltered && <KeptNotes />}
    </>
  );
  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('filter.none')}
      message={t('filter.noneHint')}
      action={{ label: t('filter.clear'), onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="time"
      tone="gold"
      title={t('noMatches')}
      message={t('noMatchesHint')}
      action={{ label: t('startMatch'), onPress: () => router.push('/match/new') }}
    />
  );
  return <List query={query} items={matches} keyOf={({ id }) => id} renderItem={renderMatch} header={header} empty={empty} />;
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.xs },
  note: { paddingHorizontal: spacing.lg },
});
