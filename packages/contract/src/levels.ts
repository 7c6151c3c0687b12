import { z } from 'zod';
import { publicUser } from './accounts';
import { id, level, list, pageQuery, time } from './fields';
import type { Routes } from './route';

const change = z.number();

export const levelPoint = z.object({ matchId: id, before: level, after: level, at: time });

export const levelOverview = z.object({
  level,
  levelMatches: z.int(),
  peak: level,
  change30Days: change,
  /** Null before the first rated match. */
  lastChange: change.nullable(),
  /** The level before the latest matches and after each of them, oldest first. */
  trend: z.array(level),
  /** A recent change to a match has not reached these figures yet. */
  updating: z.boolean(),
});

export const levelRange = z.enum(['month', 'quarter', 'year', 'all']);

export const levelChart = z.object({
  from: time,
  to: time,
  /** The level at `from`. */
  start: level,
  /** Oldest first. A long run of matches is thinned to its highs and lows. */
  points: z.array(levelPoint),
});

export const rankedPlayer = publicUser.extend({ change30Days: change });

const record = z.object({ player: publicUser, won: z.int(), lost: z.int() });

export const levelForm = z.object({
  /** The latest rated matches, oldest first. An Americano goes by its rounds won and lost. */
  results: z.array(z.object({ matchId: id, result: z.enum(['won', 'drawn', 'lost']) })),
  bestPartner: record.nullable(),
  toughestOpponent: record.nullable(),
});

export const levelExplanation = z.object({
  updating: z.boolean(),
  /** Null if the match is not rated, or the caller did not play in it. */
  change: z
    .object({
      before: level,
      after: level,
      k: z.number(),
      /** From 0 to 1. In Americano, the mean over the rounds. */
      chance: z.number(),
      /** Which of the player's first ten rated matches this was; null for a later one. */
      settlingMatch: z.int().nullable(),
    })
    .nullable(),
});

export const levelRoutes = {
  'GET /me/level': { summary: 'Your level, its peak and its recent change', access: 'user', reply: levelOverview },
  'GET /me/level-history': {
    summary: 'Every change of your level, oldest first',
    access: 'user',
    query: pageQuery,
    reply: list(levelPoint),
  },
  'GET /me/level-form': { summary: 'Your latest results, best partner and toughest opponent', access: 'user', reply: levelForm },
  'GET /me/level-ranking': { summary: 'You and all your friends, highest level first', access: 'user', reply: list(rankedPlayer) },
  'GET /users/:id/level-chart': {
    summary: 'Your own or a friend’s level over time',
    access: 'user',
    query: z.object({ range: levelRange.default('all') }),
    reply: levelChart,
  },
  'GET /matches/:id/level': {
    summary: 'What a match did to your level, and why',
    access: 'user',
    match: 'viewer',
    reply: levelExplanation,
  },
} satisfies Routes;

export const levelErrors = {} as const;

export type LevelPoint = z.input<typeof levelPoint>;
export type LevelOverview = z.input<typeof levelOverview>;
export type LevelRange = z.input<typeof levelRange>;
export type LevelChart = z.input<typeof levelChart>;
export type RankedPlayer = z.input<typeof rankedPlayer>;
export type LevelForm = z.input<typeof levelForm>;
export type LevelExplanation = z.input<typeof levelExplanation>;
