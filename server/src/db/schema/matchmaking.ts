import { doublePrecision, index, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

/** Open requests only: one that is accepted, cancelled or expired is removed, and its position with it. */
export const playRequests = pgTable(
  'play_requests',
  {
    id: randomId(),
    userId: personalTo().notNull(),
    from: instant().notNull(),
    to: instant().notNull(),
    /** Snapped to about 1 km. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    placeName: text().notNull(),
    radiusKm: doublePrecision().notNull(),
    /** In hundredths. */
    levelMin: smallint().notNull(),
    levelMax: smallint().notNull(),
  },
  (table) => [index('play_requests_by_position').on(table.lat, table.lng), index('play_requests_by_user').on(table.userId)],
);

/** Players whom matchmaking brought together, once in each direction. */
export const matchmakingPairs = pgTable(
  'matchmaking_pairs',
  { userId: personalTo().notNull(), otherId: personalTo().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.otherId] })],
);
