import { cp, mkdir, mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { queryRows, type Database, type Db } from '../db/database';
import { appliedMigrations, migrateUpTo, refuseNewer } from '../db/migrations';
import { MIGRATIONS_FOLDER } from '../paths';
import { listTables, manifest, MANIFEST, ROWS_PER_STEP, tableFile, type Table } from './format';

type Manifest = z.output<typeof manifest>;

async function unpack(file: string, folder: string): Promise<Manifest> {
  const { extract } = await import('tar');
  try {
    // Synchronous, so that nothing is still being written when a broken file is reported.
    extract({
      sync: true,
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_, entry) => 'type' in entry && /^(File|Directory)$/.test(entry.type),
    });
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch (error) {
    throw new Error(`${file} is not a whole backup of Padel Scoring Social: ${(error as Error).message}`);
  }
}

async function requireUnused(db: Db, { migrations }: Manifest): Promise<void> {
  const inUse = new Error('This database is in use already. Restore into a new DATA_DIR, or a new PostgreSQL database.');
  if ((await appliedMigrations(db)) > migrations) throw inUse;
  for (const { name } of await listTables(db)) {
    if ((await queryRows(db, sql`select 1 from ${sql.identifier(name)} limit 1`)).length > 0) throw inUse;
  }
}

async function loadTable(tx: Db, { name, columns, counters }: Table, folder: string): Promise<number> {
  const table = sql.identifier(name);
  const list = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  const lines: string[] = [];
  let loaded = 0;
  async function insert(): Promise<void> {
    loaded += lines.length;
    await tx.execute(sql`insert into ${table} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::${table}, ${`[${lines.splice(0).join()}]`}::text::json)`);
  }
  for await (const line of (await open(join(folder, tableFile(name)))).readLines()) {
    if (lines.push(line) === ROWS_PER_STEP) await insert();
  }
  await insert();
  for (const column of counters) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.identifier(column)})) from ${table}`);
  }
  return loaded;
}

/** Loads the rows into the tables of the backup's release, all or nothing, and then migrates them to this one's. */
export async function restoreBackup(database: Database, dataDir: string, file: string): Promise<Manifest> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(dataDir, 'restore-'));
  try {
    const contents = await unpack(file, folder);
    refuseNewer('backup', contents.migrations);
    await requireUnused(database.db, contents);
    await migrateUpTo(database, contents.migrations);
    await database.db.transaction(async (tx) => {
      for (const table of await listTables(tx)) {
        if ((await loadTable(tx, table, folder)) !== contents.rows[table.name]) throw new Error(`The backup lacks rows of ${table.name}.`);
      }
      await cp(join(folder, 'media'), join(dataDir, 'media'), { recursive: true });
    });
    await database.migrate(MIGRATIONS_FOLDER);
    await database.db.execute(sql`analyze`);
    return contents;
  } finally {
    await rm(folder, { recursive: true });
  }
}
