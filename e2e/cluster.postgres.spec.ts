import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import pg from 'pg';
import { createPostgresDatabase } from '../server/test/database';
import { apiClient, befriend, expect, signIn, signUp, startServer, test, type Player, type TestServer } from './support';
import { startRelay } from './support/relay';

let database: Awaited<ReturnType<typeof createPostgresDatabase>>;
let databaseRelay: Awaited<ReturnType<typeof startRelay>>;
let proxy: typeof databaseRelay;
let one: TestServer;
let two: TestServer;
let baseURL: string;

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  database = await createPostgresDatabase(process.env.TEST_DATABASE_URL!);
  const url = new URL(database.url);
  databaseRelay = await startRelay([Number(url.port)]);
  url.port = String(databaseRelay.port);
  const env = { DATABASE_URL: url.href, LOG_LEVEL: 'silent' };
  [one, two] = await Promise.all([startServer({ env }), startServer({ env })]);
  proxy = await startRelay([one.port, two.port]);
  baseURL = `http://localhost:${proxy.port}`;
});

test.afterAll(async () => {
  await Promise.all([one.close(), two.close()]);
  proxy.close();
  databaseRelay.close();
  await database.drop();
});

async function startMatch(owner: Player, others: Player[] = []) {
  const params = { id: randomUUID() };
  const players = ([1, 2, 3, 4] as const).map((slot) => ({ slot, userId: [owner, ...others][slot - 1]?.id, guestName: `Guest ${slot}` }));
  await owner.api('PUT /matches/:id', { params, body: { format: 'standard', deuceRule: 'golden', setsToWin: 1, players } });
  return params;
}

const point = (seq: number) => ({ seq, deviceId: 'phone', team: 'A' as const });

async function tap(scorer: Page, shows: string) {
  await scorer.getByTestId('pad-A').click();
  await expect(scorer.getByTestId('points-A')).toHaveText(shows);
}

test('a long poll on one process is answered by a point on the other, and a sign-out holds on both', async () => {
  const lena = await signUp(one, 'Lena');
  const elsewhere = apiClient(two, lena.token);
  const params = await startMatch(lena);
  const poll = elsewhere('GET /matches/:id/log', { params, query: { after: 0, version: 1, wait: 25 } });
  await lena.api('POST /matches/:id/events', { params, body: point(1) });
  expect((await poll).events).toHaveLength(1);
  await elsewhere('POST /matches/:id/events', { params, body: point(2) });
  await expect(lena.api('POST /matches/:id/events', { params, body: point(2) })).rejects.toMatchObject({ code: 'seq_taken' });

  await lena.api('POST /auth/sign-out');
  await expect.poll(() => elsewhere('GET /me').catch((error) => error.status)).toBe(401);
});

test('the limit on wrong codes holds across both', async () => {
  const { requestId } = await apiClient(one)('POST /auth/code', { body: { email: 'guess@example.com' } });
  const guess = (index: number) =>
    apiClient(index % 2 ? one : two)('POST /auth/verify', { body: { requestId, code: '00000000' } }).catch((error) => error.code);
  const answers = await Promise.all(Array.from({ length: 30 }, (_, index) => guess(index)));
  expect(answers.filter((code) => code === 'wrong_code')).toHaveLength(20);
});

test('a job that both start with is done once', async () => {
  const [lena, ...others] = await Promise.all(['Lena', 'Max', 'Ana', 'Tom'].map((name) => signUp(one, name)));
  await befriend(lena, ...others);
  const params = await startMatch(lena, others);
  await lena.api('POST /matches/:id/events', { params, body: Array.from({ length: 24 }, (_, index) => point(index + 1)) });
  await Promise.all([one.stop('SIGTERM'), two.stop('SIGTERM')]);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('update matches set closes_at = now() where id = $1', [params.id]).finally(() => client.end());
  await Promise.all([one.start(), two.start()]);

  await expect.poll(async () => (await lena.api('GET /me')).level).toBe(2.15);
  expect((await lena.api('GET /notifications')).items.filter(({ type }) => type === 'result')).toHaveLength(1);
});

test('a killed process and a database outage lose no tap, and the viewer carries on', async ({ openAs }) => {
  const lena = await signUp(two, 'Lena');
  const params = await startMatch(lena);
  const { token } = await lena.api('POST /matches/:id/share', { params });
  const scorer = await openAs(lena, `/match/${params.id}/score`, { baseURL });
  const viewer = await openAs(null, `/live/${token}`, { baseURL });
  const viewerShows = (points: string) => expect(viewer.getByTestId('points-A')).toHaveText(points, { timeout: 40_000 });
  await tap(scorer, '15');
  await viewerShows('15');

  await one.stop('SIGKILL');
  await tap(scorer, '30');
  await viewerShows('30');

  databaseRelay.cut();
  await expect(lena.api('GET /health')).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  await expect(lena.api('POST /matches/:id/events', { params, body: point(3) })).rejects.toMatchObject({ status: 503 });
  await tap(scorer, '40');
  databaseRelay.mend();
  await viewerShows('40');
  expect((await lena.api('GET /matches/:id/events', { params })).items).toHaveLength(3);
});

test('a backup of a running embedded server moves the club to PostgreSQL', async ({ server }) => {
  const lena = await signUp(server, 'Lena');
  const params = await startMatch(lena);
  await lena.api('POST /matches/:id/events', { params, body: [point(1), point(2)] });
  const folder = await mkdtemp(join(tmpdir(), 'padel-move-'));
  const file = join(folder, 'club.tar.gz');
  const target = await createPostgresDatabase(process.env.TEST_DATABASE_URL!);
  expect(await server.run('backup', file)).toContain(file);

  const moved = await startServer({ env: { DATABASE_URL: target.url }, before: ['restore', file] });
  try {
    const { token, user } = await signIn(moved, lena.email);
    expect(user.id).toBe(lena.id);
    expect((await apiClient(moved, token)('POST /matches/:id/events', { params, body: point(3) })).score.points).toEqual(['40', '0']);
    await expect(moved.run('restore', file)).rejects.toThrow(/in use already/);
  } finally {
    await moved.close();
    await target.drop();
    await rm(folder, { recursive: true });
  }
});
