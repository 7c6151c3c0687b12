import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../src/app';
import { restoreBackup } from '../../src/backup/restore';
import { clientOf } from '../../src/client';
import { loadConfig } from '../../src/config';
import { openInMemory } from '../../src/db/embedded';
import { openDatabase } from '../../src/db/open';
import { createMailer } from '../../src/mailer';
import { startDevice } from './device';

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

async function scratchConfig() {
  const config = loadConfig({ DATA_DIR: await mkdtemp(join(tmpdir(), 'padel-released-')), LOG_LEVEL: 'error' });
  onTestFinished(() => rm(config.dataDir, { recursive: true }));
  return config;
}

test.each(releases)('the database, media and outbox of release %s open whole', async (release) => {
  const backup = join(import.meta.dirname, release, 'backup.tar.gz');
  const { userId, token, halfSent, unsent, outbox, replies } = JSON.parse(
    readFileSync(join(import.meta.dirname, release, 'device.json'), 'utf8'),
  );
  const config = await scratchConfig();
  const database = await openInMemory();

  const cutOff = join(config.dataDir, 'cut-off.tar.gz');
  await writeFile(cutOff, readFileSync(backup).subarray(0, 20_000));
  await expect(restoreBackup(database, config.dataDir, cutOff)).rejects.toThrow('is not a whole backup');

  const { createdAt } = await restoreBackup(database, config.dataDir, backup);
  await expect(restoreBackup(database, config.dataDir, backup)).rejects.toThrow('in use already');
  const server = await buildServer({ config, database, mailer: createMailer(config), clock: { now: () => new Date(createdAt) } });
  onTestFinished(() => server.app.close().then(database.close));
  const client = clientOf(() => server.app, token);
  for (const [route, reply] of Object.entries(replies)) expect(await client.call(route)).toMatchObject(reply);
  expect(readFileSync(join(server.media.folder, 'sample.txt'), 'utf8')).toBe('Stands for a recording.');

  const engine = await startDevice(userId, outbox, { client });
  expect(engine.view(halfSent).match.score.points).toEqual(['30', '30']);
  await engine.flush();
  engine.stop();
  const stored = (id: string) => client.call('GET /matches/:id', { params: { id } });
  expect(await stored(halfSent)).toMatchObject({ state: 'live', seq: 6, score: { points: ['30', '30'] } });
  expect(await stored(unsent)).toMatchObject({ state: 'finished', note: 'Sample note', score: { sets: [[6, 0]] } });
});

test('a database from a newer release is refused', async () => {
  const config = await scratchConfig();
  const database = await openDatabase(config);
  await database.db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)`);
  await database.close();
  await expect(openDatabase(config)).rejects.toThrow('written by a newer release');
});
