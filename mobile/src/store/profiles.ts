import { api, mutation, paged, query } from './api';

export const {
  usePlayerSearchInfiniteQuery,
  usePlayerProfileQuery,
  usePlayerMatchesInfiniteQuery,
  useSetAvatarMutation,
  useRemoveAvatarMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    playerSearch: paged(build, 'GET /users', ['friends']),
    playerProfile: query(build, 'GET /users/:id', ['friends', 'matches', 'levels']),
    playerMatches: paged(build, 'GET /users/:id/matches', ['friends', 'matches']),
    setAvatar: mutation(build, 'PUT /me/avatar', ['me']),
    removeAvatar: mutation(build, 'DELETE /me/avatar', ['me']),
  }),
});
