import { boolean, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const venues = pgTable('venues', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  address: text(),
  courtCount: integer(),
  indoor: boolean(),
  bookingUrl: text(),
  source: text().notNull(),
});
