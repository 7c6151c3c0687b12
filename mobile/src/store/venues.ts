import { api, mutation, paged, query } from './api';

export const { useVenuesInfiniteQuery, useVenueQuery, useCitiesQuery, useAddVenueMutation, useLikeVenueMutation, useUnlikeVenueMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      venues: paged(build, 'GET /venues', ['venues']),
      venue: query(build, 'GET /venues/:id', ['venues']),
      cities: query(build, 'GET /cities'),
      addVenue: mutation(build, 'POST /venues', ['venues']),
      likeVenue: mutation(build, 'PUT /venues/:id/favorite', ['venues']),
      unlikeVenue: mutation(build, 'DELETE /venues/:id/favorite', ['venues']),
    }),
  });
