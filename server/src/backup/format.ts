// A backup is a gzipped tar of manifest.json, tables/NAME.jsonl with one row a line, and media/.
// It is plain rows rather than a dump, so either kind of database can read what the other wrote.
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { queryRows, type Db } from '../db/database';

export const MANIFEST = 'manifest.json';
export const ROWS_PER_STEP = 1000;

export const manifest = z.object({ migrations: z.int().min(1), createdAt: z.string(), rows: z.record(z.string(), z.int()) });

export const tableFile = (name: string): string => `tables/${name}.jsonl`;

/** `columns` leaves out generated ones; `counters` are those that draw on a sequence. */
export type Table = { name: string; columns: string[]; counters: string[]; parents: string[] };

/** Every table, each after those that it refers to. */
export async function listTables(db: Db): Promise<Table[]> {
  const tables = await queryRows<Table>(
    db,
    sql`select t.relname as name,
      (select json_agg(attname) from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      (select coalesce(json_agg(attname), '[]') from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped
        and pg_get_serial_sequence(t.oid::regclass::text, attname) is not null) as counters,
      (select coalesce(json_agg(p.relname), '[]') from pg_constraint c join pg_class p on p.oid = c.confrelid
        where c.conrelid = t.oid and p.oid <> t.oid) as parents
    from pg_class t where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace order by 1`,
  );
  const withParents = (table: Table): Table[] => [...tables.filter(({ name }) => table.parents.includes(name)).flatMap(withParents), table];
  return [...new Set(tables.flatMap(withParents))];
}
