import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

export const friendships = pgTable(
  'friendships',
  {
    id: randomId(),
    requesterId: personalTo().notNull(),
    addresseeId: personalTo().notNull(),
    state: text().$type<'pending' | 'accepted' | 'declined'>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('friendships_one_per_pair').on(sql`least(requester_id, addressee_id)`, sql`greatest(requester_id, addressee_id)`),
    index('friendships_sent').on(table.requesterId, table.state),
    index('friendships_received').on(table.addresseeId, table.state),
  ],
);

/** Apart from friendships, since each of two players can block the other. */
export const blocks = pgTable(
  'blocks',
  { blockerId: personalTo().notNull(), blockedId: personalTo().notNull(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index('blocks_by_blocked').on(table.blockedId)],
);

export const friendCodes = pgTable('friend_codes', { userId: personalTo().primaryKey(), code: text().notNull().unique() });
