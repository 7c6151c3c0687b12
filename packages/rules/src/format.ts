import type { Pair } from './team';

export type Format = 'standard' | 'americano' | 'fast4';
export type DeuceRule = 'advantage' | 'golden' | 'star';
export type MatchRules = {
  format: Format;
  deuceRule: DeuceRule;
  setsToWin: 1 | 2;
  finalSet: 'matchTiebreak10' | null;
  pointsPerRound: number;
};

/** What the points being played count towards. */
export type Phase = 'game' | 'tiebreak' | 'matchTiebreak' | 'round';

/** First to `target` with two clear, except that whoever reaches `cap` wins by any margin. */
export type Race = { target: number; cap: number };

export const POINTS_PER_ROUND = { min: 16, max: 32, usual: 24 } as const;

// Golden Point decides the first deuce (3–3 in points), Star Point the third (5–5).
const GAME: Record<DeuceRule, Race> = {
  advantage: { target: 4, cap: Infinity },
  golden: { target: 4, cap: 4 },
  star: { target: 4, cap: 6 },
};
const STANDARD = { set: { target: 6, cap: 7 }, tiebreak: { target: 7, cap: Infinity } };
const FAST4 = { set: { target: 4, cap: 4 }, tiebreak: { target: 5, cap: 5 } };
const MATCH_TIEBREAK: Race = { target: 10, cap: Infinity };

/** The race of games that wins a set. Its deciding game is the tiebreak. */
export function setRace(rules: MatchRules): Race {
  return (rules.format === 'fast4' ? FAST4 : STANDARD).set;
}

/** The race of points that wins a game or tiebreak. Deuce rules never apply in a tiebreak. */
export function pointRace(rules: MatchRules, phase: Exclude<Phase, 'round'>): Race {
  if (phase === 'game') return GAME[rules.deuceRule];
  if (phase === 'matchTiebreak') return MATCH_TIEBREAK;
  return (rules.format === 'fast4' ? FAST4 : STANDARD).tiebreak;
}

export function isRaceWon({ target, cap }: Race, [a, b]: Pair): boolean {
  const lead = Math.max(a, b);
  return lead >= cap || (lead >= target && Math.abs(a - b) >= 2);
}

/** Whether the next point or game ends the race, whoever takes it. */
export function isSuddenDeath({ cap }: Race, [a, b]: Pair): boolean {
  return a === cap - 1 && b === cap - 1;
}

/** Whether the set with this 0-based index is played as a match tiebreak. */
export function isMatchTiebreak(rules: MatchRules, setIndex: number): boolean {
  return rules.format !== 'americano' && rules.finalSet === 'matchTiebreak10' && setIndex === 2;
}
