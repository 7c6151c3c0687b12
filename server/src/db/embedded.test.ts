import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { DataDirInUse, keepUp, letOthersRun, openEmbedded } from './embedded';

const dataDir = await mkdtemp(join(tmpdir(), 'padel-embedded-'));
// What a kill during the very first start leaves behind.
fs.mkdirSync(join(dataDir, 'database.new'));
fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), '');
let database = await openEmbedded(dataDir);
await database.client.exec('create table taps (n int)');

afterAll(async () => {
  await database.close();
  await rm(dataDir, { recursive: true });
});

test('a commit syncs the write-ahead log to disk before it returns', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  onTestFinished(() => {
    fsync.mockRestore();
    syncBuiltinESMExports();
  });
  await database.client.exec('insert into taps values (1)');
  const wal = join(dataDir, 'database/pg_wal');
  const walFiles = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
  expect(walFiles).toContain(fs.fstatSync(fsync.mock.lastCall![0]).ino);
});

test('a second opener is refused while the first holds the folder, and let in afterwards', async () => {
  await expect(openEmbedded(dataDir)).rejects.toThrow(DataDirInUse);
  await database.close();
  database = await openEmbedded(dataDir);
  expect((await database.client.query('select n from taps')).rows).toEqual([{ n: 1 }]);
});

test('upkeep vacuums what has changed, and checkpoints', async () => {
  const read = async (query) => Object.values((await database.client.query(query)).rows[0])[0];
  await database.client.exec('insert into taps select generate_series(2, 20000); delete from taps where n > 1');
  const checkpoint = await read('select checkpoint_lsn::text from pg_control_checkpoint()');
  await keepUp(database.client);
  expect(await read(`select pg_relation_size('taps')`)).toBe(8192);
  expect(await read('select checkpoint_lsn::text from pg_control_checkpoint()')).not.toBe(checkpoint);
});

test('queries alone starve the event loop, and letOthersRun gives it back', async () => {
  let othersRan = false;
  setImmediate(() => (othersRan = true));
  for (let step = 0; step < 5; step++) await database.client.query('select 1');
  expect(othersRan).toBe(false);
  await letOthersRun();
  expect(othersRan).toBe(true);
});
