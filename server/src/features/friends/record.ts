import type { PlayRecord } from '@padel/contract';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';

export const NEVER_PLAYED: PlayRecord = { played: 0, wonWith: 0, lostWith: 0, wonAgainst: 0, lostAgainst: 0 };

/** One row for each registered player who shared a match with this one: a `PlayRecord`, `id`, and `recent`, the matches since then. */
export function recordsOf(userId: string, recentSince: Date): SQL {
  const count = (side: '=' | '<>', outcome: SQL): SQL =>
    sql`count(*) filter (where other.team ${sql.raw(side)} mine.team and ${outcome})::int`;
  const won = sql`m.winner_team = mine.team`;
  const lost = sql`m.winner_team not in (mine.team, 'none')`;
  return sql`(select other.user_id as id, count(*)::int as played, max(m.started_at) as latest,
      count(*) filter (where m.started_at > ${recentSince.toISOString()})::int as recent,
      ${count('=', won)} as "wonWith", ${count('=', lost)} as "lostWith",
      ${count('<>', won)} as "wonAgainst", ${count('<>', lost)} as "lostAgainst"
    from match_players mine
    join matches m on m.id = mine.match_id
    join match_players other on other.match_id = mine.match_id and other.user_id <> mine.user_id
    where mine.user_id = ${userId}
    group by other.user_id)`;
}

export async function recordWith(db: Db, userId: string, otherId: string): Promise<PlayRecord> {
  const [record] = await queryRows<PlayRecord>(db, sql`select * from ${recordsOf(userId, new Date(0))} record where id = ${otherId}`);
  return record ?? NEVER_PLAYED;
}
