// Each player's rows form a chain: a row starts from the level and count that the row before it left.
// Every transaction keeps the chains whole, and marks as stale the rows whose start it moved.
import { bySlot, LEVEL, levelChanges, type BySlot, type LevelChange, type Slot } from '@padel/rules';
import { sql, type SQL } from 'drizzle-orm';
import { only, queryRows, type Db } from '../../db/database';
import { outcomeFrom } from './results';

export type ChainRow = { userId: string; before: number; after: number; earlier: number; stale: boolean };

/** `endedAt` is in epoch milliseconds, and `results` are those of slot 1. */
export type StoredMatch = { id: string; endedAt: number; results: string; rows: BySlot<ChainRow> };

/** An array of ids, numbers or booleans. They need no quoting, which takes the drivers long. */
export function arrayOf(values: readonly (string | number | boolean)[]): SQL {
  return sql`${`{${values.join()}}`}`;
}

/** A replay reads thousands of matches, and one string costs the database far less than rows or JSON do. */
export async function readStoredMatches(db: Db, matchIds: readonly string[]): Promise<StoredMatch[]> {
  if (matchIds.length === 0) return [];
  const found = await queryRows<{ lines: string | null }>(
    db,
    sql`select string_agg(concat_ws(' ', slot, match_id, user_id, before, after, earlier, stale,
        case when slot = 1 then date_part('epoch', at) end, case when slot = 1 then results end), ',') as lines
      from level_history where match_id = any(${arrayOf(matchIds)}::uuid[])`,
  );
  const matches = new Map<string, StoredMatch>();
  for (const line of only(found).lines?.split(',') ?? []) {
    const [slot, id = '', userId = '', before, after, earlier, stale, seconds, results = ''] = line.split(' ');
    const match = matches.get(id) ?? { id, endedAt: 0, results, rows: {} as BySlot<ChainRow> };
    match.rows[Number(slot) as Slot] = {
      userId,
      before: Number(before),
      after: Number(after),
      earlier: Number(earlier),
      stale: stale === 't',
    };
    if (slot === '1') Object.assign(match, { endedAt: Math.round(Number(seconds) * 1000), results });
    matches.set(id, match);
  }
  return [...matches.values()];
}

export function rate({ rows, results }: StoredMatch): BySlot<LevelChange> {
  const ratings = bySlot((slot) => ({ level: rows[slot].before, ratedMatches: rows[slot].earlier }));
  return levelChanges(ratings, outcomeFrom(results));
}

/** The level at the end of a player's chain. */
export function latestLevel(userId: SQL): SQL<number> {
  return sql`coalesce((select after from level_history where user_id = ${userId} order by at desc, match_id desc limit 1), ${LEVEL.start})`;
}
