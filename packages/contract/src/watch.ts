import { z } from 'zod';
import { id, list, text, time } from './fields';
import { deviceId, matchLog, MAX_EVENTS } from './matches';
import type { Routes } from './route';
import { matchRules, slot, team } from './score';

export const PAIRING_CODE_DIGITS = 8;

/** A watch shows the code in two groups, and people type it that way. */
export const pairingCode = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${PAIRING_CODE_DIGITS}}$`), `must be ${PAIRING_CODE_DIGITS} digits`);

const watchAccount = z.object({ token: z.string(), userId: id, name: z.string() });

/** A match to start again. A seat without a name is open, and the watch names its guest. */
const watchSetup = z.object({
  rules: matchRules,
  players: z.array(z.object({ slot, userId: id.nullable(), name: z.string().nullable() })),
  venue: z.object({ id: z.string(), name: z.string() }).nullable(),
});

const tap = z
  .object({ id, deviceId, team: team.nullish(), undo: z.boolean(), createdAt: time })
  .refine((event) => Boolean(event.team) !== event.undo, 'needs either a team or undo: true');

export const handOver = z.object({
  /** The last event that the watch had from the server when it took these taps. */
  baseSeq: z.int().min(0).max(MAX_EVENTS),
  baseId: id.nullish(),
  taps: z
    .array(tap)
    .max(MAX_EVENTS)
    .refine((taps) => new Set(taps.map((each) => each.id)).size === taps.length, 'must not hold an id twice'),
  /** Ends the match too, unless taps are set aside or the others have played on. */
  finish: z.boolean().optional(),
});

export const watchRoutes = {
  'POST /watch/pairings': {
    summary: 'Get a code for a watch to show, and the secret with which it collects its token',
    access: 'public',
    body: z.object({ name: text(60).optional() }),
    reply: z.object({ code: z.string(), secret: z.string() }),
    status: 201,
  },
  'POST /watch/pairings/approve': {
    summary: 'Let the watch that shows this code score your matches',
    access: 'user',
    body: z.object({ code: pairingCode }),
    reply: z.object({ name: z.string() }),
  },
  'POST /watch/pairings/collect': {
    summary: 'The watch’s token, once; `account` is null until the code is approved',
    access: 'public',
    body: z.object({ secret: text(100) }),
    reply: z.object({ account: watchAccount.nullable() }),
  },
  'GET /watch/setups': { summary: 'Your recent match configurations, then your default one', access: 'scorer', reply: list(watchSetup) },
  'POST /matches/:id/hand-over': {
    summary: 'Take a watch’s whole queue: each tap is stored, merged or set aside for the phone. Repeating the call is harmless',
    access: 'scorer',
    match: 'player',
    body: handOver,
    /** `events` follow seq `after`. */
    reply: matchLog.extend({ after: z.int() }),
  },
} satisfies Routes;

export const watchErrors = { pairing_unknown: 400, pairing_expired: 410, too_many_pairings: 429 } as const;

export type WatchAccount = z.input<typeof watchAccount>;
export type WatchSetup = z.input<typeof watchSetup>;
