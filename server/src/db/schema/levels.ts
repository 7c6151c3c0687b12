import { index, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { outlivesAccount } from './accounts';
import { instant } from './columns';

/** Levels are in hundredths. */
export const levelHistory = pgTable(
  'level_history',
  {
    matchId: uuid().notNull(),
    userId: outlivesAccount().notNull(),
    before: smallint().notNull(),
    after: smallint().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.userId] }),
    index('level_history_by_user').on(table.userId, table.at, table.matchId),
  ],
);
