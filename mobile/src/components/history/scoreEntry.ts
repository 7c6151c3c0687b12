import { AMERICANO_PAIRINGS, hasTiebreak, leaderOf, resultProblem, typedSetsOf } from '@padel/rules';
import type { MatchRules, Pair, Score, TypedSet } from '@padel/rules';
import type { HistoryText } from './standpoint';

export type Figures = [string, string];

/** A set or round as it stands in the fields. */
export type SetEntry = { score: Figures; tiebreak: Figures };

const BLANK: Figures = ['', ''];
const MOST_SETS = 3;

const figuresOf = (pair: Pair | null | undefined): Figures => (pair ? [String(pair[0]), String(pair[1])] : BLANK);
const pairOf = (figures: Figures): Pair => figures.map((figure) => (figure === '' ? NaN : Number(figure))) as Pair;

export function entriesOf(score?: Score): SetEntry[] {
  const sets = score ? typedSetsOf(score) : [];
  return Array.from({ length: MOST_SETS }, (_, index) => ({
    score: figuresOf(sets[index]?.score),
    tiebreak: figuresOf(sets[index]?.tiebreak),
  }));
}

/** The entries that are asked for: a third set only when the first two are split. */
export function askedEntries(rules: MatchRules, entries: readonly SetEntry[]): SetEntry[] {
  if (rules.format === 'americano') return entries.slice(0, AMERICANO_PAIRINGS.length);
  const [first, second] = entries.map(({ score }) => (score.includes('') ? null : leaderOf(pairOf(score))));
  const split = first && second && first !== second;
  return entries.slice(0, rules.setsToWin === 1 ? 1 : split ? 3 : 2);
}

export function asksTiebreak(rules: MatchRules, { score }: SetEntry, index: number): boolean {
  return hasTiebreak(rules, pairOf(score), index);
}

export function setsOf(rules: MatchRules, entries: readonly SetEntry[]): TypedSet[] {
  return askedEntries(rules, entries).map((entry, index) => ({
    score: pairOf(entry.score),
    tiebreak: asksTiebreak(rules, entry, index) && entry.tiebreak.join('') ? pairOf(entry.tiebreak) : null,
  }));
}

/** The first set that cannot have ended so, and why, in the player's words. */
export function entryProblem(rules: MatchRules, entries: readonly SetEntry[], t: HistoryText): { set: number; text: string } | null {
  const problem = resultProblem(rules, setsOf(rules, entries));
  if (!problem) return null;
  const fast4 = rules.format === 'fast4';
  const tiebreakEnd = fast4 ? 'fast4Tiebreak' : 'tiebreakEnd';
  const wording = {
    badNumber: 'badNumber',
    setUnfinished: fast4 ? 'fast4Set' : 'setUnfinished',
    setTooLong: fast4 ? 'fast4Set' : 'setTooLong',
    tiebreakNotPlayed: 'tiebreakNotPlayed',
    tiebreakUnfinished: tiebreakEnd,
    tiebreakTooLong: tiebreakEnd,
    tiebreakWinner: 'tiebreakWinner',
    matchTiebreakUnfinished: 'matchTiebreakEnd',
    matchTiebreakTooLong: 'matchTiebreakEnd',
    roundTotal: 'roundTotal',
    matchUnfinished: 'matchUnfinished',
    matchTooLong: 'matchTooLong',
  } as const;
  const entry = entries[problem.set];
  const figures = { score: entry?.score.join('–'), tiebreak: entry?.tiebreak.join('–'), total: rules.pointsPerRound };
  return { set: problem.set, text: t(`problem.${wording[problem.reason]}`, figures) };
}
