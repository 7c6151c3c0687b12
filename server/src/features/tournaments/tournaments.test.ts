import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { detailPage, federationSite, pageId, pagePath } from '../../../test/federation';
import { serverForFile } from '../../../test/harness';
import { HOUR } from '../../clock';
import { federationSites, tournaments } from '../../db/schema';
import { startLoopbackSource } from '../../importing/loopback';

const source = await startLoopbackSource();
afterAll(source.close);
const t = await serverForFile({
  FEDERATION_URL: source.url,
  FEDERATION_PAUSE_SECONDS: '0',
  FEDERATION_TIMEOUT_SECONDS: '1.5',
  LOG_LEVEL: 'silent',
});
const [lena, max, stranger] = [await t.signUp('Lena Berger'), await t.signUp('Max'), await t.signUp('Tom')];
await t.befriend(lena, max);

const PAGES = [
  detailPage('Cup &amp; Co 🥐'),
  detailPage('Solo', { Startzeit: '22.06.2099, 00:30 Uhr' }),
  detailPage('Third', { Startzeit: '23.06.2099, 09:00 Uhr' }),
];
const listed = async (query = {}) => (await lena.call('GET /tournaments', { query })).items;
const names = async (query = {}) => (await listed(query)).map(({ name }) => name);
const register = (id: string, partnerId?: string) =>
  lena.attempt('PUT /tournaments/:id/registration', { params: { id }, body: { partnerId } });

async function run(what = 'tournaments', csv?: string[]) {
  const file = csv && join(t.dataDir, 'list.csv');
  if (file) await writeFile(file, csv.join('\r\n'));
  const lines: string[] = [];
  await t.server.operator.run(`import ${what}`, { file }, (line) => lines.push(line));
  return lines;
}

beforeEach(async () => {
  t.clock.set('2099-06-01T10:00:00Z');
  await t.db.delete(tournaments);
  await t.db.delete(federationSites);
  source.answer(federationSite(PAGES));
});

describe('the federation’s pages', () => {
  test('are read page by page in Austrian time, and ids stay', async () => {
    await run();
    const first = await listed();
    expect(first.map(({ startDate }) => startDate)).toEqual(['2099-06-21', '2099-06-22', '2099-06-23']);
    expect(first[0]).toMatchObject({
      name: 'Cup & Co 🥐',
      category: 'Damen Starter',
      venue: 'Testhalle Wien',
      registrationDeadline: '2099-06-19T10:00:00.000Z',
      fee: null,
      externalId: pageId(1),
      url: source.url + pagePath(1),
    });
    await run();
    expect(await listed()).toEqual(first);
    expect(await names({ q: 'WIEN third' })).toEqual(['Third']);
  });

  test('are left alone until the first import, then refreshed every six hours', async () => {
    await t.runJobs();
    expect(source.requests).toEqual([]);
    await run();
    source.answer(federationSite([detailPage('Renamed'), PAGES[1]]));
    t.clock.advance(5 * HOUR);
    await t.runJobs();
    expect(source.requests).toEqual([]);
    const third = (await listed())[2];
    t.clock.advance(2 * HOUR);
    await t.runJobs();
    expect(await names()).toEqual(['Renamed', 'Solo']);
    expect((await register(third.id)).error?.code).toBe('registration_closed');
  });

  test('are asked again when the site is busy', async () => {
    source.answer((request) =>
      source.requests.length === 3 ? { status: 429, headers: { 'retry-after': '0' } } : federationSite(PAGES)(request),
    );
    expect((await run()).join()).toContain('status 429. Waiting');
    expect(await listed()).toHaveLength(3);
  });

  test.each([
    ['an empty list', '/tournaments?page=1', { body: '' }, 'links to no tournament'],
    ['a list that breaks off', '/tournaments?page=2', { status: 500 }, 'status 500'],
    ['a page that never comes', pagePath(1), 'silence', 'did not answer'],
    ['a new layout', pagePath(1), { body: detailPage('New', { Startzeit: 'im Juni' }) }, 'could not read Startzeit'],
    ['robots.txt', '/robots.txt', { body: 'User-agent: *\nDisallow: /tournaments' }, 'robots.txt forbids'],
  ] as const)('fail loudly on %s and keep the old data', async (_, path, reply, message) => {
    await run();
    const before = await listed();
    source.answer((request) => (request.path === path ? reply : federationSite(PAGES)(request)));
    await expect(run()).rejects.toThrow(message);
    expect(await listed()).toEqual(before);
    expect((await t.server.hints()).join()).toContain(message);
  });
});

test('a spreadsheet’s file imports like a clean one, and a bad row is named', async () => {
  await run('tournaments', ['name,category,startDate,venue,registrationDeadline,fee', 'Cup,Mixed,2099-06-21,Graz,2099-06-19,27.5']);
  const clean = await listed();
  expect(clean).toMatchObject([{ fee: 27.5, startAt: null, registrationDeadline: '2099-06-19T21:59:59.000Z' }]);
  const saved = [
    '\uFEFFTurniere',
    '',
    'NAME;Kategorie;Datum;Ort;Nennschluss;Nenngeld',
    'Cup;Mixed;21.06.2099;Graz;19.6.2099;€ 27,50',
    'Bad;Mixed;01/02/2099;Graz;19.6.2099;',
  ];
  expect((await run('tournaments', saved))[0]).toMatch(/^Line 5: startDate "01\/02\/2099"/);
  expect(await listed()).toEqual(clean);
});

test('a long list comes in pages', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => `Cup ${index},Mixed,2099-06-21,Graz,2099-06-19`);
  await run('tournaments', ['name,category,startDate,venue,deadline', ...rows]);
  const { items, nextCursor: cursor } = await lena.call('GET /tournaments');
  expect(new Set([...items, ...(await listed({ cursor }))].map(({ id }) => id)).size).toBe(40);
});

test('a player from another country gets nothing', async () => {
  await run();
  const params = { id: (await listed())[0].id };
  const german = await t.signUp('Jonas', { country: 'DE' });
  expect((await german.attempt('GET /tournaments')).status).toBe(404);
  expect((await german.attempt('GET /tournaments/:id', { params })).status).toBe(404);
  expect((await german.attempt('PUT /tournaments/:id/registration', { params, body: {} })).status).toBe(404);
});

test('an entry is taken until the deadline, and only the federation answers it', async () => {
  await run();
  const [{ id }, second] = await listed();
  const entry = async () => (await lena.call('GET /tournaments/:id', { params: { id } })).registration;
  for (const partner of [stranger, lena]) expect((await register(id, partner.id)).error?.code).toBe('partner_not_friend');
  await register(id, max.id);
  expect(await entry()).toEqual({ state: 'submitted', partner: { id: max.id, displayName: 'Max' } });
  expect(await names({ mine: true })).toEqual(['Cup & Co 🥐']);

  const lines = await run('entries', [
    'Turnier;Spieler;Status',
    `${source.url + pagePath(1)};lena berger;Bestätigt`,
    `${pageId(1)};Tom;abgelehnt`,
  ]);
  expect(lines[0]).toMatch(/^Line 3: "Tom" has no entry/);
  await register(id, max.id);
  expect((await entry())?.state).toBe('confirmed');
  await register(id);
  expect(await entry()).toEqual({ state: 'submitted', partner: null });
  await run('entries', ['tournament,player,state', `${pageId(1)},${lena.username},rejected`]);
  expect((await entry())?.state).toBe('rejected');

  t.clock.set('2099-06-19T10:00:01Z');
  expect((await register(second.id)).error?.code).toBe('registration_closed');
  t.clock.set('2020-01-01T00:00:00Z');
  expect((await register(second.id)).error?.code).toBe('registration_not_open');
});
