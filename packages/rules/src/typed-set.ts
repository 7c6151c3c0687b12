import { isMatchTiebreak, isRaceWon, pointRace, setRace, type MatchRules, type Race } from './format';
import { leaderOf, totalOf, type Pair, type Team } from './team';

/** A set's games, a match tiebreak's points or an Americano round's points. A tiebreak's points are optional. */
export type TypedSet = { score: Pair; tiebreak?: Pair | null };

export type SetProblem =
  | 'badNumber' // not a whole number from 0 to 99
  | 'setUnfinished' // 6–5
  | 'setTooLong' // 8–6 or 7–4: it was over earlier
  | 'tiebreakNotPlayed' // 6–4 (7–5)
  | 'tiebreakUnfinished' // 7–6 (7–6)
  | 'tiebreakTooLong' // 7–6 (9–3)
  | 'tiebreakWinner' // 7–6 (5–7)
  | 'matchTiebreakUnfinished' // 10–9
  | 'matchTiebreakTooLong' // 12–5
  | 'roundTotal'; // the points do not add up to the round's

const LARGEST_FIGURE = 99;
const SEPARATOR = String.raw`(?:\s*[-‐‑‒–—−:/.,]\s*|\s+)`;
const FIGURE = String.raw`(\d{1,2})`;
const TYPED_SET = new RegExp(
  String.raw`^[[(]?${FIGURE}${SEPARATOR}${FIGURE}[\])]? ?(?:[[(] ?${FIGURE}(?:${SEPARATOR}${FIGURE})? ?[\])])?$`,
);

/** Reads "6-4", "6:4", "6 4", "[10–8]", "7-6 (7-5)" or "7-6(5)", where 5 is the losers' points. Null if it is no score. */
export function parseSet(rules: MatchRules, text: string): TypedSet | null {
  const found = TYPED_SET.exec(text.trim().replace(/\s+/g, ' '));
  if (!found) return null;
  const [, a, b, first, second] = found;
  const score: Pair = [Number(a), Number(b)];
  if (first === undefined) return { score, tiebreak: null };
  if (second !== undefined) return { score, tiebreak: [Number(first), Number(second)] };
  const { target, cap } = pointRace(rules, 'tiebreak');
  const lost = Number(first);
  const won = Math.min(cap, Math.max(target, lost + 2));
  return { score, tiebreak: leaderOf(score) === 'B' ? [lost, won] : [won, lost] };
}

/** Why the set or round with this 0-based index cannot have ended so, or null if it can. */
export function setProblem(rules: MatchRules, { score, tiebreak }: TypedSet, index: number): SetProblem | null {
  const figures = [...score, ...(tiebreak ?? [])];
  if (!figures.every((figure) => Number.isInteger(figure) && figure >= 0 && figure <= LARGEST_FIGURE)) return 'badNumber';
  const problem = scoreProblem(rules, score, index);
  if (problem || !tiebreak) return problem;
  if (!hasTiebreak(rules, score, index)) return 'tiebreakNotPlayed';
  const fault = raceFault(pointRace(rules, 'tiebreak'), tiebreak);
  if (fault) return `tiebreak${fault}`;
  return leaderOf(tiebreak) === leaderOf(score) ? null : 'tiebreakWinner';
}

/** Whether the set with this 0-based index and these games ended in a tiebreak: 7–6, or 4–3 in Fast4. */
export function hasTiebreak(rules: MatchRules, score: Pair, index: number): boolean {
  const { cap } = setRace(rules);
  return countsGames(rules, index) && Math.max(...score) === cap && Math.min(...score) === cap - 1;
}

/** The fewest points that give a valid set: every game is won to love, and so is a tiebreak without points. */
export function shortestSet(rules: MatchRules, { score, tiebreak }: TypedSet, index: number): Team[] {
  const winners = evenRun(score);
  if (!countsGames(rules, index)) return winners;
  return winners.flatMap((team, game) => {
    const phase = game === winners.length - 1 && hasTiebreak(rules, score, index) ? 'tiebreak' : 'game';
    return phase === 'tiebreak' && tiebreak ? evenRun(tiebreak) : repeat(team, pointRace(rules, phase).target);
  });
}

function countsGames(rules: MatchRules, index: number): boolean {
  return rules.format !== 'americano' && !isMatchTiebreak(rules, index);
}

function scoreProblem(rules: MatchRules, score: Pair, index: number): SetProblem | null {
  if (rules.format === 'americano') return totalOf(score) === rules.pointsPerRound ? null : 'roundTotal';
  const kind = isMatchTiebreak(rules, index) ? 'matchTiebreak' : 'set';
  const fault = raceFault(kind === 'set' ? setRace(rules) : pointRace(rules, kind), score);
  return fault && `${kind}${fault}`;
}

/** A race must be won by its last point, and not before. */
function raceFault(race: Race, score: Pair): 'Unfinished' | 'TooLong' | null {
  if (!isRaceWon(race, score)) return 'Unfinished';
  return isRaceWon(race, [Math.max(...score) - 1, Math.min(...score)]) ? 'TooLong' : null;
}

/** The teams take turns for as long as they can, so that neither wins early. */
function evenRun([a, b]: Pair): Team[] {
  const shared = Math.min(a, b);
  const turns = Array.from({ length: 2 * shared }, (_, index): Team => (index % 2 === 0 ? 'A' : 'B'));
  return [...turns, ...repeat('A', a - shared), ...repeat('B', b - shared)];
}

function repeat(team: Team, times: number): Team[] {
  return Array<Team>(times).fill(team);
}
