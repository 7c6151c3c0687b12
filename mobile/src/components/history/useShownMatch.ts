import type { Match } from '@padel/contract';
import { standingPoints, type LoggedPoint, type Team } from '@padel/rules';
import { skipToken } from '@reduxjs/toolkit/query';
import { usableData, type QueryState } from '@/components/ui/QueryView';
import { useListedMatch, useViewedEventsQuery, useViewedMatchQuery } from '@/store/history';
import { useSavedHistory } from '@/store/history-saved';
import { useMatchView, type ScorerView } from '@/store/scoring';

export type ShownMatch = {
  view: ScorerView;
  /** For `QueryView`, while there is no match to show. */
  query: QueryState<Match>;
  match: Match | undefined;
  /** Null until the log is there. */
  points: LoggedPoint[] | null;
};

function logged(points: readonly { team: Team | null; createdAt: string; typed: boolean }[]): LoggedPoint[] {
  return points.flatMap(({ team, createdAt, typed }) => (team ? { team, at: Date.parse(createdAt), typed } : []));
}

/** A player's match comes through the outbox, a friend's from the server, and offline a row of History stands in. */
export function useShownMatch(id: string): ShownMatch {
  const view = useMatchView(id);
  const input = view.missing ? { params: { id } } : skipToken;
  const query = useViewedMatchQuery(input);
  const events = useViewedEventsQuery(input).currentData?.items;
  const loaded = useListedMatch(id);
  const saved = useSavedHistory(!loaded && view.missing === 'offline');
  const listed = loaded ?? saved.find((match) => match.id === id);

  const elsewhere = view.missing === 'deleted' ? undefined : view.missing && usableData(query);
  const match = view.match ?? elsewhere ?? (view.missing === 'offline' || !view.missing ? listed : undefined);
  const points = logged(view.match ? view.points : standingPoints(events ?? []));
  return { view, query, match, points: points.length === match?.score.pointsPlayed ? points : null };
}
