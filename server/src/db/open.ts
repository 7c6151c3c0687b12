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
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
