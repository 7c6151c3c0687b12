import { pgTable, text } from 'drizzle-orm/pg-core';
import { randomId } from './columns';

export const rackets = pgTable('rackets', { id: randomId(), brand: text().notNull(), model: text().notNull() });
