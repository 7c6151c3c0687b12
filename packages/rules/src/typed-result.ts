import type { MatchRules } from './format';
import { ralliesOf } from './rally';
import type { Score } from './score';
import { AMERICANO_PAIRINGS, leaderOf, plusOne, type Pair, type Team } from './team';
import { setProblem, shortestSet, type SetProblem, type TypedSet } from './typed-set';

/** `set` is the 0-based set or round concerned: for `matchUnfinished` the missing one, for `matchTooLong` the first surplus one. */
export type ResultProblem = { reason: SetProblem | 'matchUnfinished' | 'matchTooLong'; set: number };

/** Undo all but the first `keep` standing points, then add `append` as typed points. */
export type ResultEdit = { keep: number; append: Team[] };

/** The first reason why these sets, or Americano rounds, are not a whole match; null if they are. */
export function resultProblem(rules: MatchRules, sets: readonly TypedSet[]): ResultProblem | null {
  let won: Pair = [0, 0];
  const isOver = (played: number): boolean =>
    rules.format === 'americano' ? played === AMERICANO_PAIRINGS.length : won.includes(rules.setsToWin);
  for (const [index, set] of sets.entries()) {
    const reason = isOver(index) ? 'matchTooLong' : setProblem(rules, set, index);
    if (reason) return { reason, set: index };
    const winner = leaderOf(set.score);
    if (winner) won = plusOne(won, winner);
  }
  return isOver(sets.length) ? null : { reason: 'matchUnfinished', set: sets.length };
}

/** The shortest run of points that gives a result. Throws if `resultProblem` finds fault with it. */
export function pointsForResult(rules: MatchRules, sets: readonly TypedSet[]): Team[] {
  return editResult({ rules, points: [] }, { rules, sets }).append;
}

/**
 * How to turn a match's standing points into a typed result. Leading sets that are unchanged keep their points, and so
 * their statistics, unless the way of counting changed. Throws if `resultProblem` finds fault with the result.
 */
export function editResult(
  played: { rules: MatchRules; points: readonly Team[] },
  { rules, sets }: { rules: MatchRules; sets: readonly TypedSet[] },
): ResultEdit {
  const problem = resultProblem(rules, sets);
  if (problem) throw new RangeError(`Set ${problem.set + 1} of the result is impossible: ${problem.reason}`);
  let keep = 0;
  let keptSets = 0;
  for (const { after } of ralliesOf(rules, countAlike(played.rules, rules) ? played.points : [])) {
    const finished = after.finished[keptSets];
    if (!finished) continue;
    const typed = sets[keptSets];
    // A tiebreak whose points were left out is not a change.
    if (!typed || !samePair(typed.score, finished.result) || (typed.tiebreak && !samePair(typed.tiebreak, finished.tiebreak))) break;
    keep = after.pointsPlayed;
    keptSets += 1;
  }
  return { keep, append: sets.flatMap((set, index) => (index < keptSets ? [] : shortestSet(rules, set, index))) };
}

/** A score's finished sets or rounds in the shape that is typed, to fill an edit form. */
export function typedSetsOf({ sets, tiebreaks, americano }: Pick<Score, 'sets' | 'tiebreaks' | 'americano'>): TypedSet[] {
  if (americano) return americano.rounds.map(({ points }) => ({ score: points, tiebreak: null }));
  return sets.map((score, index) => ({ score, tiebreak: tiebreaks[index] ?? null }));
}

function countAlike(a: MatchRules, b: MatchRules): boolean {
  return a.format === b.format && (a.format === 'americano' ? a.pointsPerRound === b.pointsPerRound : a.deuceRule === b.deuceRule);
}

function samePair(a: Pair, b: Pair | null): boolean {
  return a[0] === b?.[0] && a[1] === b[1];
}
