import { bigserial, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { bytes } from './columns';

/** Media files that wait to be removed from disk, relative to the media folder. */
export const discardedFiles = pgTable('discarded_files', { path: text().primaryKey() });

/** Socket.IO's PostgreSQL adapter passes large messages between processes through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
