import type { Slot } from '@padel/rules';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { outlivesAccount } from './accounts';
import { instant } from './columns';

/**
 * Four rows for each rated match, written by the level job alone. They hold all that rating the match needs, so a
 * replay never reads a match that is changing under it. Levels are in hundredths.
 */
export const levelHistory = pgTable(
  'level_history',
  {
    matchId: uuid().notNull(),
    userId: outlivesAccount().notNull(),
    slot: smallint().$type<Slot>().notNull(),
    /** W, D or L for this player; an Americano has one letter a round. */
    results: text().notNull(),
    /** The player's earlier rated matches, counted only as far as they matter to K. */
    earlier: smallint().notNull(),
    before: smallint().notNull(),
    after: smallint().notNull(),
    at: instant().notNull(),
    /** `before` or `earlier` has changed, and the match has not been rated again yet. */
    stale: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.userId] }),
    index('level_history_by_user').on(table.userId, table.at, table.matchId),
    index('level_history_stale')
      .on(table.at, table.matchId)
      .where(sql`stale`),
  ],
);

/** Matches whose part in the levels has changed since the level job last saw them. */
export const levelQueue = pgTable('level_queue', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  matchId: uuid().notNull(),
  since: instant().notNull(),
  userIds: jsonb().$type<string[]>().notNull(),
});
