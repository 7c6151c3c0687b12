import { api, mutation, query } from './api';

export const { usePlayRequestsQuery, usePostPlayRequestMutation, useCancelPlayRequestMutation, useAcceptPlayRequestMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      playRequests: query(build, 'GET /matchmaking', ['matchmaking', 'friends', 'levels']),
      postPlayRequest: mutation(build, 'POST /matchmaking', ['matchmaking']),
      cancelPlayRequest: mutation(build, 'DELETE /matchmaking/:id', ['matchmaking']),
      acceptPlayRequest: mutation(build, 'POST /matchmaking/:id/accept', ['matchmaking', 'friends', 'messages']),
    }),
  });
