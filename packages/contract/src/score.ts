import { POINTS_PER_ROUND, type MatchRules, type Score, type ServePick } from '@padel/rules';
import { z } from 'zod';

export const team = z.enum(['A', 'B']);
export const slot = z.literal([1, 2, 3, 4]);
export const format = z.enum(['standard', 'americano', 'fast4']);
export const deuceRule = z.enum(['advantage', 'golden', 'star']);

export const matchRules = z.object({
  format,
  deuceRule,
  setsToWin: z.literal([1, 2]),
  finalSet: z.literal('matchTiebreak10').nullable(),
  pointsPerRound: z.int().min(POINTS_PER_ROUND.min).max(POINTS_PER_ROUND.max),
}) satisfies z.ZodType<MatchRules>;

export const servePick = z.object({ atPoint: z.int().min(0).max(100_000), slot }) satisfies z.ZodType<ServePick>;

const pair = z.tuple([z.int(), z.int()]);
const pairing = z.object({ A: z.tuple([slot, slot]), B: z.tuple([slot, slot]) });

export const score = z.object({
  sets: z.array(pair),
  tiebreaks: z.array(pair.nullable()),
  games: pair,
  points: z.tuple([z.string(), z.string()]),
  deuceCount: z.int(),
  servingSlot: slot,
  phase: z.enum(['game', 'tiebreak', 'matchTiebreak', 'round']),
  pointsPlayed: z.int(),
  decided: z.boolean(),
  winner: team.nullable(),
  moment: z.object({
    deciding: z.enum(['golden', 'star', 'tiebreak']).nullable(),
    breakPoint: team.nullable(),
    setPoint: z.array(team),
    matchPoint: z.array(team),
    changeEnds: z.boolean(),
  }),
  americano: z
    .object({
      round: z.int(),
      pairing,
      rounds: z.array(z.object({ pairing, points: pair })),
      standings: z.array(z.object({ slot, points: z.int(), place: z.int() })),
    })
    .nullable(),
}) satisfies z.ZodType<Score>;
