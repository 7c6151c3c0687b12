import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant } from './columns';

export const watchPairings = pgTable('watch_pairings', {
  secretHash: text().primaryKey(),
  code: text().notNull().unique(),
  name: text().notNull(),
  /** Who approved the code. */
  userId: personalTo(),
  expiresAt: instant().notNull(),
});

/** How many codes a player has entered since the first of them. */
export const watchPairingTries = pgTable('watch_pairing_tries', {
  userId: personalTo().primaryKey(),
  tries: integer().notNull(),
  since: instant().notNull(),
});
