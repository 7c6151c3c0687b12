import type { PlaySession, SessionResponse } from '@padel/contract';
import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';
import { venues } from './venues';

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    hostId: personalTo().notNull(),
    title: text().notNull(),
    venueId: text().references(() => venues.id, { onDelete: 'set null' }),
    startAt: instant().notNull(),
    /** When the start was set or last moved. */
    scheduledAt: instant().notNull(),
    durationMin: smallint().notNull(),
    shareCode: text().notNull().unique('sessions_share_code_unique'),
    state: text().$type<PlaySession['state']>().notNull().default('planned'),
  },
  (table) => [index('sessions_by_start').on(table.state, table.startAt), index('sessions_by_host').on(table.hostId)],
);

/** The host has a row too, which says yes. */
export const sessionInvites = pgTable(
  'session_invites',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: personalTo().notNull(),
    response: text().$type<SessionResponse>().notNull().default('pending'),
    reminderSent: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.userId] }), index('session_invites_by_user').on(table.userId)],
);
