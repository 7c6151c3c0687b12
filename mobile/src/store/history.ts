import type { Match } from '@padel/contract';
import { api, itemsOf, mutation, paged, query, type Pages } from './api';
import { useAppSelector } from './hooks';

export const {
  useHistoryInfiniteQuery,
  useHistoryTotalsQuery,
  useHistoryChoicesQuery,
  useKeptNotesQuery,
  useViewedMatchQuery,
  useViewedEventsQuery,
  useDisputeWindowQuery,
  useRemoveKeptNoteMutation,
  useTypeResultMutation,
  useEditMatchMutation,
  useDeleteMatchMutation,
  useSetOwnRacketMutation,
  useDisputeMatchMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    history: paged(build, 'GET /matches', ['matches', 'levels']),
    historyTotals: query(build, 'GET /history/totals', ['matches', 'levels']),
    historyChoices: query(build, 'GET /history/choices', ['matches']),
    keptNotes: query(build, 'GET /history/kept-notes', ['matches']),
    viewedMatch: query(build, 'GET /matches/:id', ['matches', 'levels']),
    viewedEvents: query(build, 'GET /matches/:id/events', ['matches']),
    disputeWindow: query(build, 'GET /matches/:id/dispute'),
    removeKeptNote: mutation(build, 'DELETE /history/kept-notes/:matchId', ['matches']),
    typeResult: mutation(build, 'PUT /matches/:id/result', ['matches', 'levels', 'me']),
    editMatch: mutation(build, 'PATCH /matches/:id', ['matches', 'levels', 'me']),
    deleteMatch: mutation(build, 'DELETE /matches/:id', ['matches', 'levels', 'me']),
    setOwnRacket: mutation(build, 'PUT /matches/:id/racket', ['matches']),
    disputeMatch: mutation(build, 'POST /matches/:id/dispute', ['matches', 'levels', 'me']),
  }),
});

/** The match as a loaded page of History has it, which is enough for its Summary while offline. */
export function useListedMatch(matchId: string): Match | undefined {
  return useAppSelector((state) =>
    Object.values(state.api.queries)
      .flatMap((entry) => (entry?.endpointName === 'history' ? itemsOf(entry.data as Pages<Match> | undefined) : []))
      .find((match) => match.id === matchId),
  );
}
