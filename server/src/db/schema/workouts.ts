import { boolean, integer, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { partOfMatch } from './matches';

export const workouts = pgTable(
  'workouts',
  {
    matchId: partOfMatch(),
    userId: personalTo().notNull(),
    durationSec: integer().notNull(),
    kcal: integer(),
    avgHr: smallint(),
    maxHr: smallint(),
    healthSampleId: text(),
    fromWatch: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.userId] })],
);
