import { z } from 'zod';
import { deviceKind } from './accounts';
import { done, id, level, linkReach, list, text, time } from './fields';
import type { Routes } from './route';
import { matchRules, score, servePick, slot, team } from './score';

/** Several times the longest match on record, with its undos. */
export const MAX_EVENTS = 3000;
export const MAX_NOTE_LENGTH = 5000;

export const matchState = z.enum(['setup', 'live', 'finished', 'abandoned']);
export const guestName = text(40).min(1);
export const deviceId = text(100).min(1);
export const venueId = text(100).min(1);
const seq = z.int().min(1).max(1_000_000);

/** With both fields, the name stands in when that user may not be seated. */
export const seat = z
  .object({ slot, userId: id.nullish(), guestName: guestName.nullish() })
  .refine((player) => player.userId ?? player.guestName, 'needs a userId or a guestName');

export const seats = z
  .array(seat)
  .length(4, 'must be four players')
  .refine((players) => new Set(players.map((player) => player.slot)).size === players.length, 'must fill each of the slots 1 to 4 once')
  .refine((players) => {
    const userIds = players.flatMap((player) => player.userId ?? []);
    return new Set(userIds).size === userIds.length;
  }, 'must not seat a player twice');

/** Left out: Golden Point for Fast4 and Advantage otherwise, three sets played in full, 24 points a round. */
export const newMatch = matchRules.partial().extend({
  format: matchRules.shape.format,
  players: seats,
  venueId: venueId.nullish(),
  /** The caller's own racket. */
  racketId: id.nullish(),
  startedAt: time.optional(),
});

export const newEvent = z
  .object({
    seq,
    deviceId,
    team: team.nullish(),
    undo: z.boolean().optional(),
    createdAt: time.optional(),
    id: id.optional(),
    /** The event before this one, null for the first. A queue made on another history is refused. */
    prevId: id.nullish(),
    /** The point that an undo removes. */
    undoes: id.nullish(),
  })
  .refine((event) => Boolean(event.team) !== Boolean(event.undo), 'needs either a team or undo: true');

export const matchEvent = z.object({
  id,
  seq,
  deviceId: z.string(),
  deviceKind,
  team: team.nullable(),
  undo: z.boolean(),
  undoes: id.nullable(),
  /** Filled in from a typed result, not played point by point. */
  typed: z.boolean(),
  createdAt: time,
});

const named = { slot, team, name: z.string(), deleted: z.boolean() };

export const matchPlayer = z.object({
  ...named,
  userId: id.nullable(),
  avatarUrl: z.string().nullable(),
  level: level.nullable(),
  levelMatches: z.int().nullable(),
  racket: z.object({ id, name: z.string() }).nullable(),
  /** The player who said "I didn't play this" about this seat. */
  disputed: z.boolean(),
});

export const match = matchRules.extend({
  id,
  ownerId: id,
  state: matchState,
  /** Closed by the server for lack of points; a late point reopens it. */
  closedIdle: z.boolean(),
  rated: z.boolean(),
  winnerTeam: z.enum(['A', 'B', 'none']),
  version: z.int(),
  /** The latest event's seq, 0 before the first. */
  seq: z.int(),
  startedAt: time,
  endedAt: time.nullable(),
  lastContactAt: time,
  venue: z.object({ id: z.string(), name: z.string() }).nullable(),
  mvpSlot: slot.nullable(),
  servePicks: z.array(servePick),
  players: z.array(matchPlayer),
  score,
  /** The caller's own note and level change. */
  note: z.string().nullable(),
  levelChange: z.object({ before: level, after: level }).nullable(),
});

/** Taps that a watch could not place in the log. `baseSeq` is the last event that it agreed on. */
export const setAsideTaps = z.object({
  id,
  baseSeq: z.int(),
  events: z.array(z.object({ id, deviceId: z.string(), team: team.nullable(), undo: z.boolean(), createdAt: z.string() })),
});

export const matchLog = z.object({ match, events: z.array(matchEvent), setAside: z.array(setAsideTaps) });

/** Safe for anyone who holds the live link. */
export const scoreUpdate = z.object({ matchId: id, version: z.int(), seq: z.int(), state: matchState, score, lastContactAt: time });

export const liveMatch = scoreUpdate.extend({ ...matchRules.shape, startedAt: time, players: z.array(z.object(named)) });

export const presence = z.object({
  matchId: id,
  /** Open connections that follow the match and do not play in it. */
  watching: z.int(),
  devices: z.array(z.object({ deviceId: z.string(), kind: deviceKind, userId: id, name: z.string(), lastSeenAt: time })),
});

export const matchRoutes = {
  'PUT /matches/:id': { summary: 'Start a match; repeating the call is harmless', access: 'scorer', body: newMatch, reply: match },
  'GET /matches/:id': { summary: 'A match with its score', access: 'scorer', match: 'viewer', reply: match },
  'DELETE /matches/:id': { summary: 'Delete a match and recompute levels', access: 'user', match: 'owner', reply: done },
  'GET /me/live-matches': { summary: 'Running matches that you may score, newest first', access: 'scorer', reply: list(match) },
  'POST /matches/:id/events': {
    summary: 'Append points and undos at the head of the log, all or nothing',
    access: 'scorer',
    match: 'player',
    body: z.union([newEvent, z.array(newEvent).min(1).max(MAX_EVENTS)]),
    reply: z.object({ version: z.int(), seq: z.int(), score }),
    status: 201,
  },
  'GET /matches/:id/events': { summary: 'The whole log, in order', access: 'scorer', match: 'viewer', reply: list(matchEvent) },
  'GET /matches/:id/log': {
    summary: 'The match and its events after a seq. With `version` and `wait`, waits that many seconds for a newer version',
    access: 'scorer',
    match: 'player',
    query: z.object({
      after: z.coerce.number<number>().int().min(0).max(1_000_000).optional(),
      version: z.coerce.number<number>().int().min(0).optional(),
      wait: z.coerce.number<number>().min(0).max(25).optional(),
    }),
    reply: matchLog,
  },
  'GET /me/set-aside': {
    summary: 'The matches in which your watch’s set-aside taps wait for an answer, latest first',
    access: 'user',
    reply: list(z.object({ matchId: id })),
  },
  'DELETE /matches/:id/set-aside/:setAsideId': {
    summary: 'Mark your watch’s set-aside taps as settled',
    access: 'user',
    match: 'player',
    reply: done,
  },
  'PUT /matches/:id/server': { summary: 'Choose or correct who serves', access: 'scorer', match: 'player', body: servePick, reply: match },
  'POST /matches/:id/finish': {
    summary: 'End the match: finished if it is decided, else abandoned. With `seq`, only if the log still ends there',
    access: 'scorer',
    match: 'player',
    body: z.object({ seq: z.int().min(0).optional() }).nullish(),
    reply: match,
  },
  'PUT /matches/:id/note': {
    summary: 'Your private note; an empty one removes it',
    access: 'user',
    match: 'player',
    body: z.object({ note: text(MAX_NOTE_LENGTH).nullable() }),
    reply: done,
  },
  'POST /matches/:id/presence': {
    summary: 'Say that a device is on the match; repeat every 20 s',
    access: 'scorer',
    match: 'player',
    body: z.object({ deviceId }),
    reply: presence,
  },
  'POST /matches/:id/share': {
    summary: 'The match’s live link',
    access: 'user',
    match: 'player',
    reply: z.object({ token: z.string(), url: z.string(), reach: linkReach }),
  },
  'DELETE /matches/:id/share': { summary: 'Revoke the live link', access: 'user', match: 'player', reply: done },
  'GET /live/:token': { summary: 'Names and score, for whoever holds the link', access: 'public', reply: liveMatch },
} satisfies Routes;

export const matchErrors = {
  seq_taken: 409,
  seq_gap: 409,
  history_differs: 409,
  match_closed: 409,
  version_conflict: 409,
  match_deleted: 410,
  match_decided: 422,
  nothing_to_undo: 422,
  undo_not_latest: 422,
  duplicate_event: 422,
  log_full: 422,
} as const;

export type Match = z.input<typeof match>;
export type MatchPlayer = z.input<typeof matchPlayer>;
export type MatchState = z.input<typeof matchState>;
export type NewMatch = z.input<typeof newMatch>;
export type Seat = z.input<typeof seat>;
export type NewEvent = z.input<typeof newEvent>;
export type MatchEvent = z.input<typeof matchEvent>;
export type MatchLog = z.input<typeof matchLog>;
export type SetAsideTaps = z.input<typeof setAsideTaps>;
export type ScoreUpdate = z.input<typeof scoreUpdate>;
export type LiveMatch = z.input<typeof liveMatch>;
export type Presence = z.input<typeof presence>;
