import { z } from 'zod';
import { done, id, linkReach, time } from './fields';
import { match, matchPlayer, matchState } from './matches';
import type { Routes } from './route';
import { matchRules, score, slot } from './score';

const seatOfMatch = z.object({ id, slot: z.coerce.number<string>().pipe(slot) });

/** No more than a live link shows, and who is asking. */
const seatOffer = matchRules.extend({
  slot,
  ownerName: z.string(),
  state: matchState,
  startedAt: time,
  score,
  players: z.array(matchPlayer.pick({ slot: true, team: true, name: true, deleted: true })),
});

export const seatRoutes = {
  'PUT /matches/:id/seats/:slot/link': {
    summary: 'The one-use link with which a guest claims this seat',
    access: 'user',
    match: 'owner',
    params: seatOfMatch,
    reply: z.object({ code: z.string(), url: z.string(), reach: linkReach }),
  },
  'DELETE /matches/:id/seats/:slot/link': {
    summary: 'Revoke a seat’s link',
    access: 'user',
    match: 'owner',
    params: seatOfMatch,
    reply: done,
  },
  'GET /seats/:code': { summary: 'The seat that a link offers', access: 'user', reply: seatOffer },
  'POST /seats/:code/claim': { summary: 'Take the seat; the match becomes yours too', access: 'user', reply: match },
} satisfies Routes;

export const seatErrors = { seat_taken: 409, already_seated: 409 } as const;

export type SeatOffer = z.input<typeof seatOffer>;
