import type { Slot } from '@padel/rules';
import { pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant } from './columns';
import { partOfMatch } from './matches';

/** A link holds only while that guest sits in that slot, so an edit cannot hand someone another's seat. */
export const seatLinks = pgTable(
  'seat_links',
  {
    matchId: partOfMatch(),
    slot: smallint().$type<Slot>().notNull(),
    guestName: text().notNull(),
    code: text().notNull().unique(),
    createdBy: personalTo().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.slot] })],
);
