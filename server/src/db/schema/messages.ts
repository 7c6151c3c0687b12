import type { Attachment } from '@padel/contract';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

/** One for each pair of players, the lower id first. */
export const threads = pgTable(
  'threads',
  { id: randomId(), firstId: personalTo().notNull(), secondId: personalTo().notNull(), lastAt: instant().notNull() },
  (table) => [unique('threads_one_per_pair').on(table.firstId, table.secondId), index('threads_by_second').on(table.secondId)],
);

export const messages = pgTable(
  'messages',
  {
    /** Made by the sender's device, so that a retry cannot send it twice. */
    id: uuid().primaryKey(),
    position: bigserial({ mode: 'number' }),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    senderId: personalTo().notNull(),
    body: text().notNull(),
    attachment: jsonb().$type<Attachment>(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('messages_in_order').on(table.threadId, table.position),
    index('messages_by_sender').on(table.senderId),
    index('messages_unread')
      .on(table.threadId, table.senderId)
      .where(sql`not read`),
  ],
);
