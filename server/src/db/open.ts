import { sql } from 'drizzle-orm';
import type { Config } from '../config';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { appliedMigrations, refuseNewer } from './migrations';
import { openPostgres } from './postgres';

export async function connectDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config): Promise<Database> {
  const database = await connectDatabase(config);
  try {
    refuseNewer('database', await appliedMigrations(database.db));
    await database.migrate(MIGRATIONS_FOLDER);
    // Drizzle's schema cannot say this. With room on its page, a replayed level is rewritten without touching an index.
    await database.db.execute(sql`alter table level_history set (fillfactor = 80)`);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
