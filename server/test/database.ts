import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { openInMemory } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';
import { MIGRATIONS_FOLDER } from '../src/paths';

/** Set TEST_DATABASE_URL to run the server's tests on PostgreSQL, where races are real. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** An empty database on that PostgreSQL. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `padel_test_${randomUUID().replaceAll('-', '')}`;
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestDatabase() {
  if (!postgresUrl) return openInMemory(new Blob([await readFile(process.env.TEST_TEMPLATE!)]));
  const { url, drop } = await createPostgresDatabase(postgresUrl);
  const database = openPostgres(url);
  await database.migrate(MIGRATIONS_FOLDER);
  return { ...database, close: () => database.close().then(drop) };
}
