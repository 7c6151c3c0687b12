import type { MatchRules, Phase } from './format';
import { breakPointOf, decidingPoint } from './moment';
import { ralliesOf, type Rally } from './rally';
import type { ServePick } from './serve';
import { figureOf, otherTeam, plusOne, teamOf, type Pair, type Slot, type Team } from './team';

/** A standing point. `at` is in epoch milliseconds; a typed point was made up to stand for a typed result. */
export type LoggedPoint = { team: Team; at: number; typed: boolean };

export type GameRecord = {
  kind: Phase;
  /** In a tiebreak, who served first. */
  server: Slot;
  winner: Team;
  /** Rallies won in this game. */
  points: Pair;
  /** The set's games after this one. */
  games: Pair;
  isBreak: boolean;
};

/** A set or an Americano round; the last one may be unfinished. A typed one has no points, duration or games. */
export type SetRecord = {
  typed: boolean;
  points: Pair | null;
  /** From its first point to its last. */
  durationMs: number | null;
  /** Its finished games. Empty in Americano. */
  games: GameRecord[];
};

/** Every figure leaves typed sets out. In Americano, A and B are the sides of each round, and no game is counted. */
export type Statistics = {
  hasTypedSets: boolean;
  points: Pair;
  /** Service games won. */
  holds: Pair;
  /** Games won when receiving. */
  breaks: Pair;
  /** Earned when receiving. */
  breakPoints: Pair;
  breakPointsWon: Pair;
  /** Golden Points, Star Points and Fast4's ninth tiebreak points. */
  decidingPointsWon: Pair;
  /** Most points in a row. */
  longestStreak: Pair;
  /** Team A's lead in points after each point; negative when B leads. */
  momentum: number[];
  sets: SetRecord[];
};

type LoggedRally = Rally & LoggedPoint;

export function matchStatistics(rules: MatchRules, points: readonly LoggedPoint[], picks: readonly ServePick[] = []): Statistics {
  const ralliesBySet = groupBySet(rules, points, picks);
  const sets = ralliesBySet.map(setRecord);
  const rallies = ralliesBySet.filter((set) => !isTyped(set)).flat();
  const games = sets.flatMap((set) => set.games).filter(({ kind }) => kind === 'game');
  const breakPoints = rallies.flatMap(({ before, server, winner }) => {
    const earnedBy = breakPointOf(before, teamOf(server));
    return earnedBy ? [{ earnedBy, winner }] : [];
  });
  let lead = 0;
  return {
    hasTypedSets: sets.some(({ typed }) => typed),
    points: wins(rallies),
    holds: wins(games.filter(({ isBreak }) => !isBreak)),
    breaks: wins(games.filter(({ isBreak }) => isBreak)),
    breakPoints: wins(breakPoints.map(({ earnedBy }) => ({ winner: earnedBy }))),
    breakPointsWon: wins(breakPoints.filter(({ earnedBy, winner }) => earnedBy === winner)),
    decidingPointsWon: wins(rallies.filter(({ before }) => decidingPoint(before) !== null)),
    longestStreak: [longestStreak(rallies, 'A'), longestStreak(rallies, 'B')],
    momentum: rallies.map(({ winner }) => (lead += winner === 'A' ? 1 : -1)),
    sets,
  };
}

function groupBySet(rules: MatchRules, points: readonly LoggedPoint[], picks: readonly ServePick[]): LoggedRally[][] {
  const winners = points.map(({ team }) => team);
  const sets: LoggedRally[][] = [];
  for (const [index, rally] of ralliesOf(rules, winners, picks).entries()) {
    const point = points[index];
    if (point) (sets[rally.before.finished.length] ??= []).push({ ...point, ...rally });
  }
  return sets;
}

function isTyped(rallies: readonly LoggedRally[]): boolean {
  return rallies.some(({ typed }) => typed);
}

function setRecord(rallies: readonly LoggedRally[]): SetRecord {
  if (isTyped(rallies)) return { typed: true, points: null, durationMs: null, games: [] };
  // Two devices' clocks can disagree, so the last point may seem to come first.
  const durationMs = Math.max(0, (rallies.at(-1)?.at ?? 0) - (rallies[0]?.at ?? 0));
  return { typed: false, points: wins(rallies), durationMs, games: gameRecords(rallies) };
}

function gameRecords(rallies: readonly Rally[]): GameRecord[] {
  const games: GameRecord[] = [];
  let opener: Slot | undefined;
  for (const { before, after, winner, server } of rallies) {
    opener ??= server;
    const gameGoesOn = figureOf(after.points, winner) > 0;
    if (gameGoesOn || before.phase === 'round') continue;
    games.push({
      kind: before.phase,
      server: opener,
      winner,
      points: plusOne(before.points, winner),
      games: plusOne(before.games, winner),
      isBreak: before.phase === 'game' && teamOf(opener) === otherTeam(winner),
    });
    opener = undefined;
  }
  return games;
}

/** A streak runs on into the next set, but not across a typed set, nor into a round with other partners. */
function longestStreak(rallies: readonly Rally[], team: Team): number {
  let longest = 0;
  let streak = 0;
  let previous: Rally | undefined;
  for (const rally of rallies) {
    const newRound = rally.before.phase === 'round' && previous?.before.finished.length !== rally.before.finished.length;
    if (newRound || previous?.after !== rally.before) streak = 0;
    streak = rally.winner === team ? streak + 1 : 0;
    longest = Math.max(longest, streak);
    previous = rally;
  }
  return longest;
}

function wins(contests: readonly { winner: Team }[]): Pair {
  return contests.reduce<Pair>((tally, { winner }) => plusOne(tally, winner), [0, 0]);
}
