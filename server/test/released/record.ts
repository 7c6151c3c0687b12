// Records what this release stores, for every later one to open: `npx tsx server/test/released/record.ts 1.0.0`.
// The data is the demo's made-up club.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../src/app';
import { clientOf } from '../../src/client';
import { systemClock } from '../../src/clock';
import { loadConfig } from '../../src/config';
import { openInMemory } from '../../src/db/embedded';
import { fillDemo } from '../../src/demo';
import { createMailer } from '../../src/mailer';
import { MIGRATIONS_FOLDER } from '../../src/paths';
import { startDevice } from './device';

const folder = join(import.meta.dirname, process.argv[2]);
await mkdir(folder);
const config = { ...loadConfig({ DATA_DIR: await mkdtemp(join(tmpdir(), 'padel-record-')) }), demo: true };
const database = await openInMemory();
await database.migrate(MIGRATIONS_FOLDER);
const server = await buildServer({ config, database, mailer: createMailer(config), clock: systemClock });
await fillDemo(server);

const [{ id: userId }] = (await clientOf(() => server.app).call('GET /demo/players')).items;
const { token } = await server.accounts.signIn(server.db, userId, {});
const client = clientOf(() => server.app, token);

// One match that lost its signal half way, and one that never had any.
const outbox = {};
const link = { client };
const engine = await startDevice(userId, outbox, link);
const rules = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 };
const players = ['Lena', 'Guest 2', 'Guest 3', 'Guest 4'].map((name, index) => ({ slot: index + 1, name, userId: index ? null : userId }));
async function tap(matchId: string, points: string) {
  for (const team of points) await engine.scorer(matchId).tap(team);
}
const halfSent = await engine.create({ rules, players });
await tap(halfSent, 'AAB');
await engine.flush();
link.client = null;
await tap(halfSent, 'BA');
await engine.scorer(halfSent).undo();
const unsent = await engine.create({ rules, players });
await tap(unsent, 'A'.repeat(24));
await engine.scorer(unsent).end();
await engine.scorer(unsent).saveNote('Sample note');
engine.stop();

await writeFile(join(server.media.folder, 'sample.txt'), 'Stands for a recording.');
const replies = {};
for (const route of ['GET /me', 'GET /me/level-history', 'GET /history/totals', 'GET /friends']) replies[route] = await client.call(route);
await server.operator.run('backup', { file: join(folder, 'backup.tar.gz') }, console.log);
await writeFile(join(folder, 'device.json'), JSON.stringify({ userId, token, halfSent, unsent, outbox, replies }));
await server.app.close();
await database.close();
await rm(config.dataDir, { recursive: true });
