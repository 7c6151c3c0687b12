import type { HistoryFilter, Match } from '@padel/contract';
import { usableData } from '@/components/ui/QueryView';
import { itemsOf } from '@/store/api';
import { useHistoryInfiniteQuery } from '@/store/history';
import { useLocalMatches } from '@/store/scoring';

type OwnMatches = { query: ReturnType<typeof useHistoryInfiniteQuery>; matches: Match[]; isUnsent: (match: Match) => boolean };

/** Running matches sort before any date. */
const endOf = (match: Match): string => match.endedAt ?? 'running';

/** The server's pages, with what this device has not sent yet laid over them. */
export function useOwnMatches(filter: HistoryFilter = {}): OwnMatches {
  const query = useHistoryInfiniteQuery({ query: filter });
  const { unsent } = useLocalMatches();
  const listed = itemsOf(usableData(query));
  const isUnsent = ({ id }: Match): boolean => unsent.some((match) => match.id === id);
  // Only the server can tell whether a match passes a filter.
  const isFiltered = Object.values(filter).some((value) => value !== undefined);
  const local = unsent.filter(({ id }) => !isFiltered || listed.some((match) => match.id === id));
  const matches = [...local, ...listed.filter((match) => !isUnsent(match))];
  if (local.length > 0) matches.sort((one, other) => endOf(other).localeCompare(endOf(one)));
  return { query, matches, isUnsent };
}
