import { pgTable, text } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { bytes } from './columns';

/** A few kilobytes each, so they live in the database and go with the account. Every new photo gets a new `key`. */
export const avatars = pgTable('avatars', { userId: personalTo().primaryKey(), key: text().notNull().unique(), image: bytes().notNull() });
