import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openInMemory } from '../src/db/embedded';
import { MIGRATIONS_FOLDER } from '../src/paths';

/** Sets up one embedded database and dumps it, so that each test server starts from the dump. */
export default async function makeTemplate() {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'padel-template-'));
  const database = await openInMemory();
  await database.migrate(MIGRATIONS_FOLDER);
  const dump = await database.client.dumpDataDir('none');
  await database.close();
  process.env.TEST_TEMPLATE = join(folder, 'template.tar');
  await writeFile(process.env.TEST_TEMPLATE, Buffer.from(await dump.arrayBuffer()));
  return () => rm(folder, { recursive: true });
}
