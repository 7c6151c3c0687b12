import { z } from 'zod';
import { publicUser } from './accounts';
import { done, id, level, list, text, time } from './fields';
import type { Routes } from './route';

const LONGEST_WINDOW_MS = 31 * 86_400_000;

/** The place is a venue or a position. */
export const newPlayRequest = z
  .object({
    from: time,
    to: time,
    venueId: text(100).min(1).optional(),
    place: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180), name: text(200) }).optional(),
    radiusKm: z.number().min(1).max(100),
    levelMin: level,
    levelMax: level,
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'must be after from' })
  .refine(({ from, to }) => !(Number(to) - Number(from) > LONGEST_WINDOW_MS), { path: ['to'], error: 'must be within 31 days of from' })
  .refine(({ levelMin, levelMax }) => levelMin <= levelMax, { path: ['levelMax'], error: 'must not be below levelMin' })
  .refine(({ venueId, place }) => !venueId !== !place, { path: ['place'], error: 'needs either place or venueId' });

/** Another player's request, with the time that suits both. It tells nothing of their position. */
const offer = z.object({ id, user: publicUser, from: time, to: time });

const ownPlayRequest = z.object({
  id,
  from: time,
  to: time,
  placeName: z.string(),
  radiusKm: z.number(),
  levelMin: level,
  levelMax: level,
  /** The 20 closest in level. */
  offers: z.array(offer),
});

export const matchmakingRoutes = {
  'GET /matchmaking': { summary: 'Your open requests, each with those that match it', access: 'user', reply: list(ownPlayRequest) },
  'POST /matchmaking': { summary: 'Look for players', access: 'user', body: newPlayRequest, reply: z.object({ id }), status: 201 },
  'DELETE /matchmaking/:id': { summary: 'Cancel your request', access: 'user', reply: done },
  'POST /matchmaking/:id/accept': {
    summary: 'Accept a request that matches your `ownId`. Both close, and a conversation opens',
    access: 'user',
    body: z.object({ ownId: id }),
    reply: z.object({ userId: id }),
  },
} satisfies Routes;

export const matchmakingErrors = { request_gone: 409, too_many_play_requests: 409 } as const;

export type PlayOffer = z.input<typeof offer>;
export type OwnPlayRequest = z.input<typeof ownPlayRequest>;
