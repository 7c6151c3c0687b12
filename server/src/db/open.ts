import type { Config } from '../config';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  const database = databaseUrl ? openPostgres(databaseUrl) : await openEmbedded(dataDir);
  await database.migrate(MIGRATIONS_FOLDER);
  return database;
}
