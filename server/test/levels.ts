import assert from 'node:assert/strict';
import { bySlot, NEW_RATING, replayLevels, type RatedMatch } from '@padel/rules';
import { eq } from 'drizzle-orm';
import type { Db } from '../src/db/database';
import { americanoRounds, levelHistory, levelQueue, matches, matchPlayers, users } from '../src/db/schema';

function byMatch<Row extends { matchId: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.matchId, [...(groups.get(row.matchId) ?? []), row]);
  return groups;
}

/** Decides for itself which matches count, from their state and seats. */
async function matchesThatCount(db: Db): Promise<RatedMatch[]> {
  const seats = byMatch(await db.select().from(matchPlayers).orderBy(matchPlayers.slot));
  const rounds = byMatch(await db.select().from(americanoRounds).orderBy(americanoRounds.round));
  return (await db.select().from(matches).where(eq(matches.state, 'finished')))
    .filter(({ id }) => seats.get(id)!.every((seat) => seat.userId))
    .map(({ id, endedAt, format, winnerTeam }) => ({
      id,
      endedAt: endedAt!.getTime(),
      players: bySlot((slot) => seats.get(id)![slot - 1]!.userId!),
      outcome:
        format === 'americano'
          ? { rounds: rounds.get(id)!.map(({ pairing, pointsA, pointsB }) => ({ pairing, points: [pointsA, pointsB] })) }
          : { winner: winnerTeam as 'A' | 'B' },
    }));
}

/** Every stored level and history row equals a replay from scratch, and no work is left. */
export async function expectReplayFromScratch(db: Db) {
  const { ratings, history } = replayLevels(await matchesThatCount(db));
  const line = (row: { matchId: string; userId: string; before: number; after: number; at: Date | number; stale?: boolean }) =>
    [Number(row.at), row.matchId, row.userId, row.before, row.after, row.stale ?? false].join(' ');
  assert.deepEqual(await db.select().from(levelQueue), []);
  assert.deepEqual((await db.select().from(levelHistory)).map(line).sort(), history.map(line).sort());
  for (const { id, level, levelMatches } of await db.select().from(users)) {
    assert.deepEqual({ level, ratedMatches: levelMatches }, ratings.get(id) ?? NEW_RATING);
  }
}
