import type { RacketBalance, RacketShape } from '@padel/contract';
import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

export const rackets = pgTable('rackets', {
  id: randomId(),
  brand: text().notNull(),
  model: text().notNull(),
  year: integer().notNull(),
  weightG: integer().notNull(),
  shape: text().$type<RacketShape>().notNull(),
  balance: text().$type<RacketBalance>().notNull(),
  hardness: integer().notNull(),
  source: text().$type<'starter' | 'csv'>().notNull(),
  /** Brand, model and year without case, accents or punctuation. Two spellings of one racket share it. */
  search: text().notNull().unique(),
});

export const userRackets = pgTable(
  'user_rackets',
  {
    userId: personalTo().notNull(),
    racketId: uuid()
      .notNull()
      .references(() => rackets.id, { onDelete: 'cascade' }),
    isDefault: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.racketId] }),
    uniqueIndex('one_default_racket')
      .on(table.userId)
      .where(sql`is_default`),
  ],
);
