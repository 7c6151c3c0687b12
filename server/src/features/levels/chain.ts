// Each player's rows form a chain: a row starts from the level and count that the row before it left.
// Every transaction keeps the chains whole, and marks as stale the rows whose start it moved.
import { bySlot, LEVEL, levelChanges, type BySlot, type LevelChange, type Slot } from '@padel/rules';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { outcomeFrom } from './results';

export type ChainRow = { userId: string; before: number; after: number; earlier: number; stale: boolean };

/** `endedAt` is in epoch milliseconds, and `results` are those of slot 1. */
export type StoredMatch = { id: string; endedAt: number; results: string; rows: BySlot<ChainRow> };

export async function readStoredMatches(db: Db, matchIds: readonly string[]): Promise<StoredMatch[]> {
  if (matchIds.length === 0) return [];
  type Packed = [userId: string, before: number, after: number, earlier: number, stale: boolean];
  const found = await queryRows<Omit<StoredMatch, 'rows'> & { rows: Record<Slot, Packed> }>(
    db,
    sql`select wanted.id, stored.* from unnest(${sql.param(matchIds)}::uuid[]) wanted (id) cross join lateral (
      select round(date_part('epoch', min(at)) * 1000) as "endedAt", min(results) filter (where slot = 1) as results,
        json_object_agg(slot, json_build_array(user_id, before, after, earlier, stale)) as rows
      from level_history where match_id = wanted.id having count(*) > 0) stored`,
  );
  return found.map((match) => ({
    ...match,
    rows: bySlot((slot) => {
      const [userId, before, after, earlier, stale] = match.rows[slot];
      return { userId, before, after, earlier, stale };
    }),
  }));
}

export function rate({ rows, results }: StoredMatch): BySlot<LevelChange> {
  const ratings = bySlot((slot) => ({ level: rows[slot].before, ratedMatches: rows[slot].earlier }));
  return levelChanges(ratings, outcomeFrom(results));
}

/** The level at the end of a player's chain. */
export function latestLevel(userId: SQL): SQL<number> {
  return sql`coalesce((select after from level_history where user_id = ${userId} order by at desc, match_id desc limit 1), ${LEVEL.start})`;
}
