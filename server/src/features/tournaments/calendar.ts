import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../../db/database';
import { tournaments } from '../../db/schema';
import { inBatches } from '../../importing/batches';

export type Draft = Omit<typeof tournaments.$inferInsert, 'id'>;

export const AUSTRIAN_TIME = 'Europe/Vienna';

export function dayInAustria(time: Date): string {
  return formatISO(time, { representation: 'date', in: tz(AUSTRIAN_TIME) });
}

export function notOver(now: Date): SQL {
  return sql`greatest(${tournaments.startDate}, ${tournaments.endDate}) >= ${dayInAustria(now)}`;
}

const freshFacts = Object.keys(getTableColumns(tournaments))
  .filter((name) => name !== 'id')
  .map((name) => [name, sql.raw(`excluded.${toSnakeCase(name)}`)]);

/** A known tournament keeps its id and its entries, and also its fee and link where the source names none. */
export async function saveTournaments(db: Db, drafts: Draft[]): Promise<number> {
  const distinct = [...new Map(drafts.map((draft) => [draft.externalId, draft])).values()];
  const set = {
    ...Object.fromEntries(freshFacts),
    fee: sql`coalesce(excluded.fee, ${tournaments.fee})`,
    url: sql`coalesce(excluded.url, ${tournaments.url})`,
  };
  await inBatches(distinct, 100, (batch) =>
    db.insert(tournaments).values(batch).onConflictDoUpdate({ target: tournaments.externalId, set }),
  );
  return distinct.length;
}
