import { api, mutation, query } from './api';

export const { useSeatOfferQuery, useSeatLinkMutation, useRevokeSeatLinkMutation, useClaimSeatMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    seatOffer: query(build, 'GET /seats/:code'),
    seatLink: mutation(build, 'PUT /matches/:id/seats/:slot/link'),
    revokeSeatLink: mutation(build, 'DELETE /matches/:id/seats/:slot/link'),
    claimSeat: mutation(build, 'POST /seats/:code/claim', ['matches', 'levels', 'friends']),
  }),
});
