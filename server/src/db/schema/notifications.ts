import type { NotificationPayload, NotificationType } from '@padel/contract';
import { bigserial, boolean, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    position: bigserial({ mode: 'number' }),
    userId: personalTo().notNull(),
    type: text().$type<NotificationType>().notNull(),
    payload: jsonb().$type<NotificationPayload>().notNull(),
    key: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index('notifications_inbox').on(table.userId, table.position), unique('notifications_once').on(table.userId, table.key)],
);
