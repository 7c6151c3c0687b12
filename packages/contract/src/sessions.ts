import { z } from 'zod';
import { publicUser } from './accounts';
import { done, id, linkReach, list, text, time } from './fields';
import type { Routes } from './route';

export const MAX_SESSION_PLAYERS = 64;

const answer = z.enum(['yes', 'no', 'maybe']);
const response = z.enum(['pending', ...answer.options]);

export const sessionFacts = {
  title: text(80).min(1),
  venueId: text(100).min(1).nullish(),
  startAt: time,
  durationMin: z.int().min(15).max(720),
  inviteeIds: z.array(id).max(MAX_SESSION_PLAYERS - 1),
};

/** What anyone with the link sees. */
const sessionPreview = z.object({
  id,
  host: publicUser,
  title: z.string(),
  venue: z.object({ id: z.string(), name: z.string() }).nullable(),
  startAt: time,
  /** When the start was set or last moved. */
  scheduledAt: time,
  durationMin: z.int(),
  state: z.enum(['planned', 'cancelled', 'done']),
  /** The caller's own. Null when they have not been invited. */
  response: response.nullable(),
});

const playSession = sessionPreview.extend({
  /** The host first, who counts as yes. */
  players: z.array(z.object({ user: publicUser, response })),
  url: z.string(),
  reach: linkReach,
});

export const sessionRoutes = {
  'GET /sessions': { summary: 'Your next 200 sessions that have not ended, soonest first', access: 'user', reply: list(playSession) },
  'POST /sessions': {
    summary: 'Plan a session and invite friends',
    access: 'user',
    body: z.object({ ...sessionFacts, inviteeIds: sessionFacts.inviteeIds.default([]) }),
    reply: playSession,
    status: 201,
  },
  'GET /sessions/:id': { summary: 'A session that you host or are invited to', access: 'user', reply: playSession },
  'PATCH /sessions/:id': {
    summary: 'Change your session. `inviteeIds` adds players and `removeIds` takes them out',
    access: 'user',
    body: z.object({ ...sessionFacts, removeIds: sessionFacts.inviteeIds }).partial(),
    reply: playSession,
  },
  'POST /sessions/:id/cancel': { summary: 'Cancel your session', access: 'user', reply: done },
  'PUT /sessions/:id/response': { summary: 'Answer an invitation', access: 'user', body: z.object({ response: answer }), reply: done },
  'GET /session-codes/:code': { summary: 'The session behind a shared link', access: 'user', reply: sessionPreview },
  'POST /session-codes/:code/join': {
    summary: 'Join the session behind a shared link',
    access: 'user',
    body: z.object({ response: answer }),
    reply: z.object({ id }),
  },
} satisfies Routes;

export const sessionErrors = { session_closed: 409, session_full: 409, invitee_not_friend: 400 } as const;

export type SessionAnswer = z.input<typeof answer>;
export type SessionResponse = z.input<typeof response>;
export type SessionPreview = z.input<typeof sessionPreview>;
export type PlaySession = z.input<typeof playSession>;
