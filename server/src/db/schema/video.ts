import type { OverlayLook, StreamSettings, VideoType } from '@padel/contract';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { devices, personalTo } from './accounts';
import { instant } from './columns';
import { matches } from './matches';

export const streamSettings = pgTable('stream_settings', {
  userId: personalTo().primaryKey(),
  overlayPosition: text().$type<StreamSettings['overlayPosition']>().notNull(),
  colorA: text().notNull(),
  colorB: text().notNull(),
  resolution: text().$type<StreamSettings['resolution']>().notNull(),
  audio: boolean().notNull(),
});

export const recordings = pgTable(
  'recordings',
  {
    id: uuid().primaryKey(),
    /** Null once the match is deleted, until a job has removed the files and this row. */
    matchId: uuid().references(() => matches.id, { onDelete: 'set null' }),
    userId: personalTo().notNull(),
    /** Named by the server, so that an id that is used again never meets files on their way out. */
    folder: text().notNull(),
    mimeType: text().$type<VideoType>().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** This many bytes are on the disk for certain. */
    receivedBytes: bigint({ mode: 'number' }).notNull().default(0),
    startedAt: instant().notNull(),
    durationSec: integer().notNull(),
    overlay: boolean().notNull(),
    look: jsonb().$type<OverlayLook>().notNull(),
    touchedAt: instant().notNull(),
    /** The subtitles of the copy that was last asked for, and how far that copy is. */
    burnScript: text(),
    burnState: text().$type<'waiting' | 'ready' | 'failed'>(),
  },
  (table) => [index('recordings_by_match').on(table.matchId), index('recordings_by_user').on(table.userId)],
);

/** An address dies with the device that asked for it. */
export const mediaLinks = pgTable('media_links', {
  tokenHash: text().primaryKey(),
  recordingId: uuid()
    .notNull()
    .references(() => recordings.id, { onDelete: 'cascade' }),
  deviceId: uuid()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' }),
  kind: text().$type<'play' | 'download' | 'burnedIn'>().notNull(),
  expiresAt: instant().notNull(),
});
