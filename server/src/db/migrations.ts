import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { MIGRATIONS_FOLDER } from '../paths';
import { only, queryRows, type Database, type Db } from './database';

const JOURNAL = 'meta/_journal.json';

function readJournal(): { entries: unknown[] } {
  return JSON.parse(readFileSync(join(MIGRATIONS_FOLDER, JOURNAL), 'utf8')) as { entries: unknown[] };
}

/** Migrations are only ever added, so their count tells a release's stored format. */
export async function appliedMigrations(db: Db): Promise<number> {
  const { found } = only(
    await queryRows<{ found: boolean }>(db, sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`),
  );
  return found ? db.$count(sql`drizzle.__drizzle_migrations`) : 0;
}

export function refuseNewer(what: 'database' | 'backup', migrations: number): void {
  if (migrations <= readJournal().entries.length) return;
  throw new Error(`This ${what} was written by a newer release of Padel Scoring Social. Upgrade this one; nothing was changed.`);
}

/** Applies the first migrations only, to get the tables as an earlier release had them. */
export async function migrateUpTo(database: Database, count: number): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'padel-migrations-'));
  try {
    await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
    await writeFile(join(folder, JOURNAL), JSON.stringify({ entries: readJournal().entries.slice(0, count) }));
    await database.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
