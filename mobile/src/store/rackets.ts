import type { MatchPlayer, Racket } from '@padel/contract';
import { api, mutation, paged, query } from './api';

export const {
  useRacketsInfiniteQuery,
  useRacketQuery,
  useRecommendationsQuery,
  useOwnRacketsQuery,
  useKeepRacketMutation,
  useDropRacketMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    rackets: paged(build, 'GET /rackets'),
    racket: query(build, 'GET /rackets/:id'),
    recommendations: query(build, 'GET /rackets/recommendations'),
    ownRackets: query(build, 'GET /me/rackets', ['rackets']),
    keepRacket: mutation(build, 'PUT /me/rackets/:id', ['rackets']),
    dropRacket: mutation(build, 'DELETE /me/rackets/:id', ['rackets']),
  }),
});

/** A racket as a match holds it. */
export type MatchRacket = NonNullable<MatchPlayer['racket']>;

export function forMatch({ id, brand, model }: Racket): MatchRacket {
  return { id, name: `${brand} ${model}` };
}

export function useDefaultRacket(): MatchRacket | null {
  const racket = useOwnRacketsQuery({}).data?.items.find(({ isDefault }) => isDefault);
  return racket ? forMatch(racket) : null;
}
