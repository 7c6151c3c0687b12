import fc from 'fast-check';
import { scoreMatch, SLOTS, standingPoints, type MatchRules, type Score, type ServePick, type Team } from '../src';

export const STANDARD: MatchRules = { format: 'standard', deuceRule: 'advantage', setsToWin: 2, finalSet: null, pointsPerRound: 24 };
export const ONE_SET: MatchRules = { ...STANDARD, setsToWin: 1 };
export const GOLDEN: MatchRules = { ...STANDARD, deuceRule: 'golden' };
export const STAR: MatchRules = { ...STANDARD, deuceRule: 'star' };
export const MATCH_TIEBREAK: MatchRules = { ...STANDARD, finalSet: 'matchTiebreak10' };
export const FAST4: MatchRules = { ...GOLDEN, format: 'fast4' };
export const AMERICANO: MatchRules = { ...STANDARD, format: 'americano' };

export const a = (times: number): string => 'A'.repeat(times);
export const b = (times: number): string => 'B'.repeat(times);
export const ab = (times: number): string => 'AB'.repeat(times);
export const SIX_ALL = 'AAAABBBB'.repeat(6);
export const THREE_ALL = 'AAAABBBB'.repeat(3);
/** 14–10, 12–12, 9–15. */
export const THREE_ROUNDS = a(14) + b(10) + ab(12) + a(9) + b(15);

/** The standing points of taps such as "AAB<", where "<" is an undo. */
export function taps(letters: string): Team[] {
  return standingPoints([...letters].map((letter) => ({ letter, undo: letter === '<' }))).map(({ letter }) => letter as Team);
}

export function scoreAfter(rules: MatchRules, letters: string, picks: ServePick[] = []): Score {
  return scoreMatch(rules, taps(letters), picks);
}

export const SEEDED = { seed: 20, numRuns: 200 };

export const anyRules = fc.record<MatchRules>({
  format: fc.constantFrom('standard', 'fast4', 'americano'),
  deuceRule: fc.constantFrom('advantage', 'golden', 'star'),
  setsToWin: fc.constantFrom(1, 2),
  finalSet: fc.constantFrom(null, 'matchTiebreak10'),
  pointsPerRound: fc.integer({ min: 16, max: 32 }),
});
export const anyPoints = fc.array(fc.constantFrom<Team>('A', 'B'), { maxLength: 400, size: 'max' });
export const anyPick = fc.record<ServePick>({ atPoint: fc.nat(120), slot: fc.constantFrom(...SLOTS) });

/** Rules with the points of a match played to its decision. */
export const anyDecidedMatch = fc.tuple(anyRules, anyPoints).map(([rules, start]) => {
  const points = [...start, ...taps(a(100))];
  return { rules, points: points.slice(0, scoreMatch(rules, points).pointsPlayed) };
});
