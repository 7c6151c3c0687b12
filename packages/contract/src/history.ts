import { z } from 'zod';
import { done, flag, id, list, pageQuery, text, time } from './fields';
import { match, MAX_NOTE_LENGTH, newMatch, seats, venueId } from './matches';
import type { Routes } from './route';
import { format, matchRules, slot } from './score';

export const DISPUTE_DAYS = 7;

/** In Americano, first place wins, shared or not. */
const ownResult = z.enum(['won', 'lost', 'unfinished']);

export const historyFilter = z.object({
  result: ownResult.optional(),
  format: format.optional(),
  rated: flag.optional(),
  /** Played with or against this user, or a guest of this name. */
  playerId: id.optional(),
  guestName: text(40).optional(),
  venueId: venueId.optional(),
  /** Ended at or after `from`, and before `to`. */
  from: time.optional(),
  to: time.optional(),
  /** Words that must all be in your note, whatever their case and accents. */
  q: text(100).optional(),
});

export const historyTotals = z.object({ matches: z.int(), won: z.int(), lost: z.int(), unfinished: z.int(), levelChange: z.number() });

export const historyChoices = z.object({
  players: z.array(z.object({ userId: id.nullable(), name: z.string(), avatarUrl: z.string().nullable(), matches: z.int() })),
  venues: z.array(z.object({ id: z.string(), name: z.string(), matches: z.int() })),
});

export const keptNote = z.object({ matchId: id, note: z.string(), playedAt: time });

const pair = z.tuple([z.int(), z.int()]);

/** Each set's games, a match tiebreak's points or each Americano round's points, team A first. */
const typedSets = z.array(z.object({ score: pair, tiebreak: pair.nullish() })).max(10);

export const typedResult = newMatch.omit({ startedAt: true }).extend({
  sets: typedSets,
  /** Left out: now. */
  endedAt: time.optional(),
  note: text(MAX_NOTE_LENGTH).nullish(),
});

/** What is left out stays as it is. */
export const matchEdit = matchRules.partial().extend({
  version: z.int(),
  players: seats.optional(),
  sets: typedSets.optional(),
  endedAt: time.optional(),
  venueId: venueId.nullish(),
  mvpSlot: slot.nullish(),
});

export const historyRoutes = {
  'GET /matches': {
    summary: 'Your matches: running ones, then the latest first',
    access: 'user',
    query: historyFilter.extend(pageQuery.shape),
    reply: list(match),
  },
  'GET /history/totals': {
    summary: 'Totals of the matches that a filter finds',
    access: 'user',
    query: historyFilter,
    reply: historyTotals,
  },
  'GET /history/choices': { summary: 'The players and venues of your matches, most frequent first', access: 'user', reply: historyChoices },
  'GET /history/export': {
    summary: 'All your matches as a file. The CSV gives its times in `timeZone`',
    access: 'user',
    query: z.object({ type: z.enum(['csv', 'json']), timeZone: text(60).optional() }),
  },
  'GET /history/kept-notes': { summary: 'Your notes on matches that left your history', access: 'user', reply: list(keptNote) },
  'DELETE /history/kept-notes/:matchId': { summary: 'Remove such a note', access: 'user', reply: done },
  'PUT /matches/:id/result': {
    summary: 'Record a match that was not scored live; repeating the call is harmless',
    access: 'user',
    body: typedResult,
    reply: match,
  },
  'PATCH /matches/:id': { summary: 'Edit a match and recompute levels', access: 'user', match: 'owner', body: matchEdit, reply: match },
  'PUT /matches/:id/mvp': {
    summary: 'Pick the MVP, or nobody',
    access: 'user',
    match: 'owner',
    body: z.object({ slot: slot.nullable() }),
    reply: match,
  },
  'PUT /matches/:id/racket': {
    summary: 'The racket that you played with',
    access: 'user',
    match: 'player',
    body: z.object({ racketId: id.nullable() }),
    reply: match,
  },
  'GET /matches/:id/dispute': {
    summary: 'Until when you may say “I didn’t play this”; null if you may not',
    access: 'user',
    match: 'player',
    reply: z.object({ until: time.nullable() }),
  },
  'POST /matches/:id/dispute': {
    summary: '“I didn’t play this”: your seat becomes a guest’s, and the match is no longer rated',
    access: 'user',
    match: 'player',
    reply: done,
  },
} satisfies Routes;

export const historyErrors = {
  match_running: 409,
  dispute_closed: 409,
  impossible_result: 422,
  result_needed: 422,
  date_in_future: 422,
  seat_disputed: 422,
} as const;

export type HistoryFilter = z.input<typeof historyFilter>;
export type HistoryTotals = z.input<typeof historyTotals>;
export type HistoryChoices = z.input<typeof historyChoices>;
export type KeptNote = z.input<typeof keptNote>;
export type TypedResult = z.input<typeof typedResult>;
export type MatchEdit = z.input<typeof matchEdit>;
