import type { Racket } from '@padel/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { rackets } from '../../db/schema';
import { inBatches } from '../../importing/batches';
import { fold } from '../../importing/text';
import { STARTER_RACKETS } from './starter';

export type RacketFacts = Omit<Racket, 'id' | 'source'>;

/** A plus is part of a racket's name: the HRD+ is not the HRD. */
export const searchable = (text: string): string => fold(text.replaceAll('+', ' plus '));

function rowOf(facts: RacketFacts, source: Racket['source']): typeof rackets.$inferInsert {
  return { ...facts, source, search: searchable(`${facts.brand} ${facts.model} ${facts.year}`) };
}

/** Runs on first use and not at start-up, since a restore needs empty tables. */
export function starterLoader(db: Db): () => Promise<void> {
  let loaded = false;
  return async () => {
    if (loaded) return;
    const rows = STARTER_RACKETS.map(([brand, model, year, weightG, shape, balance, hardness]) =>
      rowOf({ brand, model, year, weightG, shape, balance, hardness }, 'starter'),
    );
    await db.insert(rackets).values(rows).onConflictDoNothing();
    loaded = true;
  };
}

/** A racket of the same brand, model and year keeps its id and takes the new facts. Gives how many rackets were named. */
export async function saveRackets(db: Db, list: RacketFacts[]): Promise<number> {
  const rows = new Map(list.map((facts) => rowOf(facts, 'csv')).map((row) => [row.search, row]));
  await inBatches([...rows.values()], 200, (batch) =>
    db
      .insert(rackets)
      .values(batch)
      .onConflictDoUpdate({
        target: rackets.search,
        set: {
          weightG: sql`excluded.weight_g`,
          shape: sql`excluded.shape`,
          balance: sql`excluded.balance`,
          hardness: sql`excluded.hardness`,
          source: 'csv',
        },
      }),
  );
  return rows.size;
}
