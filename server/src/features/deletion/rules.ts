import { is } from 'drizzle-orm';
import { getTableConfig, PgTable, type PgColumn } from 'drizzle-orm/pg-core';
import * as schema from '../../db/schema';

export const tables: PgTable[] = Object.values<unknown>(schema).filter((value) => is(value, PgTable));

/** Every column that refers to a user, with the rule that the schema gives it. */
export const userColumns: { table: PgTable; column: PgColumn; rule: 'remove' | 'keep' | null }[] = tables.flatMap((table) =>
  getTableConfig(table).foreignKeys.flatMap((key) => {
    const { columns, foreignTable } = key.reference();
    const rule = key.onDelete === 'cascade' ? 'remove' : key.onDelete === 'restrict' ? 'keep' : null;
    return foreignTable === schema.users ? columns.map((column) => ({ table, column, rule })) : [];
  }),
);
