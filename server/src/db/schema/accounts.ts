import type { DeviceKind, NotificationType } from '@padel/contract';
import type { DeuceRule, Format } from '@padel/rules';
import { bigint, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, randomId, type UuidColumn } from './columns';
import { nameWords } from './name-words';

/** A deleted account keeps its row, emptied, so that nobody else's level moves. */
export const users = pgTable(
  'users',
  {
    id: randomId(),
    email: text().unique(),
    username: text().unique(),
    displayName: text().notNull(),
    country: text(),
    /** In hundredths. */
    level: smallint().notNull().default(200),
    levelMatches: integer().notNull().default(0),
    avatarUrl: text(),
    defaultFormat: text().$type<Format>().notNull().default('standard'),
    defaultDeuceRule: text().$type<DeuceRule>().notNull().default('golden'),
    mutedNotifications: jsonb().$type<NotificationType[]>().notNull().default([]),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index('users_by_name').using('gin', nameWords).with({ fastupdate: 'off' }),
    // Holds each player's words ready, so that a search does not work them out for hundreds of friends.
    index('users_name_words').on(table.id, table.username, table.displayName, nameWords),
  ],
);

/** Account deletion reads its rules from these two: it removes the rows of the first kind and keeps the second. */
export const personalTo = (): UuidColumn => uuid().references(() => users.id, { onDelete: 'cascade' });
export const outlivesAccount = (): UuidColumn => uuid().references(() => users.id, { onDelete: 'restrict' });

export const devices = pgTable(
  'devices',
  {
    id: randomId(),
    userId: personalTo().notNull(),
    tokenHash: text().notNull().unique('devices_token_hash_unique'),
    kind: text().$type<DeviceKind>().notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index('devices_by_user').on(table.userId)],
);

/** Kept for a day after they were sent, since the limits on attempts count them. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    ipHash: text().notNull(),
    failures: integer().notNull().default(0),
    createdAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [index('sign_in_codes_by_email').on(table.email), index('sign_in_codes_by_ip').on(table.ipHash, table.createdAt)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: randomId(),
    userId: personalTo().notNull(),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: randomId(),
  /** Null when signing in. */
  userId: personalTo(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});
