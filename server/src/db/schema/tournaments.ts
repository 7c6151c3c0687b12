import type { RegistrationState } from '@padel/contract';
import { boolean, date, index, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { outlivesAccount, personalTo } from './accounts';
import { instant, randomId } from './columns';

export const tournaments = pgTable(
  'tournaments',
  {
    id: randomId(),
    externalId: text().notNull().unique(),
    name: text().notNull(),
    category: text().notNull(),
    /** The day in Austria, such as 2026-06-21. */
    startDate: date().notNull(),
    /** Null where the source names only the day. */
    startAt: instant(),
    endDate: date(),
    venue: text().notNull(),
    /** The federation's own scale of strength, such as "1.0 - 2.5". */
    apnRange: text(),
    registrationOpensAt: instant(),
    registrationDeadline: instant().notNull(),
    fee: numeric({ precision: 6, scale: 2, mode: 'number' }),
    /** Where an entry is completed. */
    url: text(),
    source: text().$type<'federation' | 'csv' | 'sample'>().notNull(),
    /** The federation has taken its page down. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [index('tournaments_by_date').on(table.startDate, table.id)],
);

export const registrations = pgTable(
  'registrations',
  {
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
    userId: personalTo().notNull(),
    partnerId: outlivesAccount(),
    state: text().$type<RegistrationState>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tournamentId, table.userId] })],
);

/** A site that the operator has imported from, which the server then reads again by itself. */
export const federationSites = pgTable('federation_sites', { url: text().primaryKey(), readAt: instant().notNull(), problem: text() });
