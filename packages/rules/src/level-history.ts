import { levelChanges, NEW_RATING, type LevelChange, type Outcome, type Rating } from './level';
import { bySlot, SLOTS, type BySlot } from './team';

/** `endedAt` is in epoch milliseconds, and `players` holds user ids. */
export type RatedMatch = { id: string; endedAt: number; players: BySlot<string>; outcome: Outcome };
export type LevelHistoryRow = LevelChange & { userId: string; matchId: string; at: number };

/** Order of play is `endedAt`, then id. */
export function inOrderOfPlay(a: Pick<RatedMatch, 'id' | 'endedAt'>, b: Pick<RatedMatch, 'id' | 'endedAt'>): number {
  return a.endedAt - b.endedAt || Number(a.id > b.id) - Number(a.id < b.id);
}

/** Rates matches, given in any order, from scratch. Stored levels must always equal this. */
export function replayLevels(matches: readonly RatedMatch[]): { ratings: Map<string, Rating>; history: LevelHistoryRow[] } {
  const ratings = new Map<string, Rating>();
  const history: LevelHistoryRow[] = [];
  for (const { id, endedAt, players, outcome } of [...matches].sort(inOrderOfPlay)) {
    const before = bySlot((slot) => ratings.get(players[slot]) ?? NEW_RATING);
    const changes = levelChanges(before, outcome);
    for (const slot of SLOTS) {
      ratings.set(players[slot], { level: changes[slot].after, ratedMatches: before[slot].ratedMatches + 1 });
      history.push({ ...changes[slot], userId: players[slot], matchId: id, at: endedAt });
    }
  }
  return { ratings, history };
}
