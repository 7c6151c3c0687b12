import { api, mutation, paged, query } from './api';
import { useMe } from './session';

export const { useTournamentsInfiniteQuery, useTournamentQuery, useEnterTournamentMutation, useForgetEntryMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    tournaments: paged(build, 'GET /tournaments', ['tournaments']),
    tournament: query(build, 'GET /tournaments/:id', ['tournaments']),
    enterTournament: mutation(build, 'PUT /tournaments/:id/registration', ['tournaments']),
    forgetEntry: mutation(build, 'DELETE /tournaments/:id/registration', ['tournaments']),
  }),
});

export function useSeesTournaments(): boolean {
  return useMe().country === 'AT';
}
