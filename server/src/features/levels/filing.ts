import { bySlot, LEVEL, levelChanges, NEW_RATING, SLOTS, type AmericanoRound, type BySlot, type Outcome } from '@padel/rules';
import { eq, sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { levelHistory, levelQueue } from '../../db/schema';
import { latestLevel } from './chain';
import { resultsOf } from './results';

type Played = { endedAt: Date; players: BySlot<string>; outcome: Outcome };

/** A place in a player's chain where a row was taken out (-1) or put in (1). */
type Splice = { userId: string; at: Date; count: 1 | -1 };

/** One statement, so that the seats and the result belong to the same version of the match. */
async function readPlayed(db: Db, matchId: string): Promise<Played | undefined> {
  const [match] = await queryRows<{ endedAt: string; winner: 'A' | 'B' | 'none'; players: BySlot<string>; rounds: AmericanoRound[] }>(
    db,
    sql`select to_json(ended_at) as "endedAt", winner_team as winner,
      (select json_object_agg(slot, user_id) from match_players where match_id = m.id) as players,
      (select json_agg(json_build_object('pairing', pairing, 'points', array[points_a, points_b]) order by round)
        from americano_rounds where match_id = m.id) as rounds
    from matches m where id = ${matchId} and rated`,
  );
  if (!match) return undefined;
  const { endedAt, players, winner, rounds } = match;
  return { endedAt: new Date(endedAt), players, outcome: winner === 'none' ? { rounds } : { winner } };
}

/** The level and count that a player's last row before this place leaves them with. */
function ratingBefore(userId: SQL, at: SQL, matchId: SQL): SQL {
  return sql`(select coalesce(min(after), ${LEVEL.start}) as level, least(coalesce(min(earlier) + 1, 0), ${LEVEL.settlingMatches}) as earlier
    from (select after, earlier from level_history where user_id = ${userId} and (at, match_id) < (${at}, ${matchId})
      order by at desc, match_id desc limit 1) previous)`;
}

async function insertRows(db: Db, matchId: string, { endedAt, players, outcome }: Played): Promise<Splice[]> {
  const found = await queryRows<{ level: number; ratedMatches: number }>(
    db,
    sql`select rating.level, rating.earlier as "ratedMatches"
    from unnest(${sql.param(SLOTS.map((slot) => players[slot]))}::uuid[]) with ordinality seat (user_id, slot)
    cross join lateral ${ratingBefore(sql`seat.user_id`, sql`${endedAt.toISOString()}::timestamptz`, sql`${matchId}::uuid`)} rating
    order by seat.slot`,
  );
  const ratings = bySlot((slot) => found[slot - 1] ?? NEW_RATING);
  const changes = levelChanges(ratings, outcome);
  const rows = SLOTS.map((slot) => ({
    matchId,
    userId: players[slot],
    slot,
    results: resultsOf(outcome, slot),
    earlier: ratings[slot].ratedMatches,
    before: changes[slot].before,
    after: changes[slot].after,
    at: endedAt,
  }));
  await db.insert(levelHistory).values(rows);
  return rows.map(({ userId, at }) => ({ userId, at, count: 1 }));
}

/** Starts the row after each splice from the row that now comes before it, and updates the players. */
async function mend(db: Db, matchId: string, splices: Splice[]): Promise<void> {
  const spliced = sql`json_to_recordset(${JSON.stringify(splices)}::text::json) splice ("userId" uuid, at timestamptz, count int)`;
  await db.execute(sql`
    with links as (
      select distinct following.*, rating.* from ${spliced}
      cross join lateral (select user_id, match_id, at from level_history
        where user_id = splice."userId" and (at, match_id) > (splice.at, ${matchId}::uuid) order by at, match_id limit 1) following
      cross join lateral ${ratingBefore(sql`following.user_id`, sql`following.at`, sql`following.match_id`)} rating),
    mended as (
      update level_history h set before = links.level, earlier = links.earlier, stale = true from links
      where h.match_id = links.match_id and h.user_id = links.user_id and (h.before <> links.level or h.earlier <> links.earlier))
    update users set level = ${latestLevel(sql`users.id`)}, level_matches = level_matches + player.count
    from (select "userId", sum(count) as count from ${spliced} group by 1) player where users.id = player."userId"`);
}

/** Makes a queued match's rows agree with the match as it is now. Gives the players concerned. */
export async function fileMatch(tx: Db, matchId: string): Promise<string[]> {
  // Taken off the queue before it is read, so that a change in between queues it again.
  const queued = await tx.delete(levelQueue).where(eq(levelQueue.matchId, matchId)).returning({ userIds: levelQueue.userIds });
  const played = await readPlayed(tx, matchId);
  const removed = await tx
    .delete(levelHistory)
    .where(eq(levelHistory.matchId, matchId))
    .returning({ userId: levelHistory.userId, at: levelHistory.at });
  const inserted = played ? await insertRows(tx, matchId, played) : [];
  await mend(tx, matchId, [...removed.map((row): Splice => ({ ...row, count: -1 })), ...inserted]);
  return queued.flatMap(({ userIds }) => userIds);
}
