import { api, mutation } from './api';

export const { useApproveWatchMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    approveWatch: mutation(build, 'POST /watch/pairings/approve', ['devices']),
  }),
});
