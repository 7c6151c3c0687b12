import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { distanceKm } from '@padel/rules';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { DAY, HOUR, MINUTE } from '../../clock';
import { venues } from '../../db/schema';
import { startLoopbackSource } from '../../importing/loopback';
import { writeVenues } from './directory';

const source = await startLoopbackSource();
afterAll(source.close);
const t = await serverForFile({ OVERPASS_URL: source.url, OVERPASS_PAUSE_SECONDS: '0' });
const lena = await t.signUp('Lena');
const VIENNA = { lat: 48.2, lng: 16.37 };

beforeEach(() => t.db.delete(venues).then(() => undefined));

async function run(command: string, options = {}) {
  const lines: string[] = [];
  await t.server.operator.run(command, options, (line) => lines.push(line));
  return lines.join('\n');
}

async function importFile(content: string) {
  const file = join(t.dataDir, randomUUID());
  await writeFile(file, content);
  return run('import venues', { file });
}

async function find(query = {}, cursor?: string) {
  const { items, nextCursor } = await lena.call('GET /venues', { query: { ...query, cursor } });
  return nextCursor ? [...items, ...(await find(query, nextCursor))] : items;
}
const names = async (query = {}) => (await find(query)).map(({ name }) => name);

describe('search', () => {
  test.each([
    ['the date line', -16.8, 179.95],
    ['Svalbard', 78.2, 15.6],
    ['the pole', 89.9, -100],
  ])('a radius holds exactly what lies within it, nearest first: %s', async (_name, lat, lng) => {
    const width = Math.min(180, 0.6 / Math.cos((lat * Math.PI) / 180));
    const offsets = fc.sample(fc.noBias(fc.tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -999, max: 999 }))), {
      seed: 6,
      numRuns: 300,
    });
    const all = offsets.map(([north, east], index) => ({
      id: `v${index}`,
      name: 'Club',
      source: 'csv' as const,
      lat: Math.min(89.999, lat + north * 0.0006),
      lng: ((lng + (east / 1000) * width + 540) % 360) - 180,
    }));
    await writeVenues(t.db, all);
    for (const radiusKm of [undefined, 50]) {
      const found = await find({ lat, lng, radiusKm });
      const inside = all.filter((venue) => distanceKm({ lat, lng }, venue) <= (radiusKm ?? 10));
      expect(inside.length).toBeGreaterThan(0);
      expect(found.map(({ id }) => id).sort()).toEqual(inside.map(({ id }) => id).sort());
      expect(found.map((venue) => venue.distanceKm)).toEqual(found.map((venue) => venue.distanceKm).sort((a, b) => a - b));
    }
    expect(new Set((await find({ lat, lng, q: 'club' })).map(({ id }) => id)).size).toBe(300);
  });

  test('names match whatever the case and accents, nearby ones first', async () => {
    await importFile('name,lat,lng,indoor,address\nWeißes Pádel,48.2,16.37,yes,"Ring 1, Wien"\nA Padel Łódź,51.7,19.4,,');
    for (const q of ['WEISSES', 'weißes padel', 'wien', 'we']) expect(await names({ q })).toEqual(['Weißes Pádel']);
    expect(await names({ q: 'lodz' })).toEqual(['A Padel Łódź']);
    expect(await names({ q: '%' })).toEqual([]);
    expect(await names({ q: 'padel', ...VIENNA })).toEqual(['Weißes Pádel', 'A Padel Łódź']);
    expect(await names({ q: 'padel', indoor: true })).toEqual(['Weißes Pádel']);
  });

  test.each([
    { lat: 48 },
    { ...VIENNA, radiusKm: 51 },
    { ...VIENNA, radiusKm: 0 },
    { lat: 91, lng: 0 },
    { lat: '', lng: '' },
    { cursor: 'x' },
  ])('%o is refused', async (query) => expect((await lena.attempt('GET /venues', { query })).error?.code).toBe('invalid_input'));

  test.each([
    ['Wien', 'Vienna', 'Wien'],
    ['vienna', 'Vienna', null],
    ['München', 'Munich', 'München'],
    ['Muenchen', 'Munich', 'Muenchen'],
    ['st. pölten', 'Sankt Pölten', 'St. Pölten'],
    ['Мюнхен', 'Munich', 'Мюнхен'],
    ['', 'Vienna', null],
  ])('the city "%s" is %s', async (q, name, alias) => {
    expect((await lena.call('GET /cities', { query: { q } })).items[0]).toMatchObject({ name, alias });
  });
});

test('a player adds a club once, and favourites are their own', async () => {
  const max = await t.signUp('Max');
  const body = { name: 'Hof Padel', ...VIENNA, feedUrl: source.url, bookingUrl: source.url };
  const club = await max.call('POST /venues', { body });
  expect(club).toMatchObject({ source: 'player', bookingUrl: null, indoor: null });
  expect((await max.call('POST /venues', { body: { ...body, name: 'HOF PADEL' } })).id).toBe(club.id);
  expect(await run('feed list')).toBe('0 feeds in all.');

  const params = { id: club.id };
  expect(await names({ mine: true })).toEqual([]);
  await lena.call('PUT /venues/:id/favorite', { params });
  expect([await names({ favorite: true }), await names({ mine: true })]).toEqual([['Hof Padel'], ['Hof Padel']]);
  expect(await max.call('GET /venues/:id', { params })).toMatchObject({ favorite: false, slots: [], timeZone: 'Europe/Vienna' });
  await lena.call('DELETE /venues/:id/favorite', { params });
  expect(await names({ favorite: true })).toEqual([]);
  expect((await lena.attempt('PUT /venues/:id/favorite', { params: { id: 'none' } })).status).toBe(404);

  const statuses = [];
  for (let count = 0; count < 10; count++)
    statuses.push((await max.attempt('POST /venues', { body: { ...body, name: `Club ${count}` } })).status);
  expect(statuses).toEqual([...Array(9).fill(201), 429]);
});

test('a CSV file keeps its good rows, and a corrected one keeps the ids', async () => {
  expect(await t.server.hints()).toContainEqual(expect.stringContaining('npm run import -- venues'));
  const printed = await importFile('\uFEFFClubs\nName;Lat;Lng;Court count\nAlpha Padel;48,2;16,37;4\nNowhere;148;16\nBeta Padel;47;15;\n');
  expect(printed).toMatch(/Line 4: lat "148".*Read 2 venues, 2 new.*holds 2 venues/s);
  expect(await t.server.hints()).not.toContainEqual(expect.stringContaining('-- venues'));
  const [alpha, beta] = await find();

  await importFile('name,lat,lng\nAlpha Padel,48.2005,16.37\nBeta Arena,47,15\nGamma Padel,47,15');
  expect(await find()).toMatchObject([
    { id: alpha.id, lat: 48.2005, courtCount: 4 },
    { id: beta.id, name: 'Beta Arena' },
    { name: 'Gamma Padel' },
  ]);
  await expect(importFile('name,lat,lng\n')).rejects.toThrow('no usable row');
});

describe('OpenStreetMap', () => {
  const way = (id: number, metresNorth: number, tags = {}) => ({
    type: 'way',
    id,
    center: { lat: 47.07 + metresNorth / 111_200, lon: 15.44 },
    tags: { leisure: 'pitch', sport: 'padel', ...tags },
  });
  const centre = way(9, 60, { leisure: 'sports_centre', sport: 'tennis', name: 'TC Mur', 'addr:street': 'Kai', 'addr:housenumber': '2' });
  const TIMED_OUT = 'runtime error: Query timed out in "query" at line 3 after 181 seconds.';

  test('courts merge into sites, whose ids outlive their elements', async () => {
    const strays = [way(5, 2000, { shop: 'sports' }), way(6, 3000, { access: 'private' }), way(7, 4000, { sport: 'paddle_tennis' })];
    const node = {
      type: 'node',
      id: 4,
      lat: 47.06,
      lon: 15.44,
      tags: { leisure: 'pitch', sport: 'tennis;padel', name: 'Pista de pádel 2' },
    };
    await importFile(JSON.stringify({ elements: [way(1, 0), way(2, 100, { covered: 'yes' }), way(3, 200), node, centre, ...strays] }));
    const before = await find();
    expect(before).toMatchObject([
      { name: 'Padel Graz', courtCount: 1, indoor: null, source: 'osm' },
      { name: 'TC Mur', courtCount: 3, indoor: true, address: 'Kai 2' },
    ]);

    await importFile(JSON.stringify({ elements: [way(20, 90), way(21, 110)] }));
    expect(await find()).toMatchObject([before[0], { id: before[1].id, name: 'TC Mur', courtCount: 2 }]);

    await importFile(`venueId,name,lat,lng,courts\n${before[1].id},Mur Padel,47.071,15.44,6`);
    await importFile(JSON.stringify({ elements: [way(1, 0), centre] }));
    expect(await find()).toMatchObject([{ id: before[1].id, name: 'Mur Padel', courtCount: 6 }, before[0]]);
  });

  test('a reply that timed out, is cut off or is empty changes nothing', async () => {
    source.answer(() => (source.requests.length === 1 ? { status: 429 } : { body: { elements: [way(1, 0), way(2, 10)] } }));
    expect(await run('import venues', { country: 'at' })).toMatch(/status 429. Waiting.*Austria: 1 venue, 1 new/s);
    const before = await find();

    source.answer(() => ({ body: { elements: [way(1, 0)], remark: TIMED_OUT } }));
    await expect(run('import venues', { country: 'AT' })).rejects.toThrow('Query timed out');
    expect(source.requests.map(({ form }) => form.get('data')?.includes('around'))).toEqual([true, false]);
    source.answer(() => ({ body: '{"elements": [' }));
    await expect(run('import venues', { country: 'AT' })).rejects.toThrow('not a whole Overpass reply');
    source.answer(() => ({ body: { elements: [] } }));
    await run('import venues', { country: 'AT' });
    await expect(run('import venues', { country: 'Austria' })).rejects.toThrow('two-letter');
    expect(await find()).toEqual(before);
  });

  test('the world is downloaded country by country, and resumes after a failure', async () => {
    const isAustria = ({ form }) => form.get('data').includes('"ISO3166-1"="AT"');
    source.answer(() => ({ status: 500 }));
    await expect(run('import venues')).rejects.toThrow('250 of 250 countries are still missing');
    expect(source.requests).toHaveLength(3);

    source.answer((request) => (isAustria(request) ? { status: 504 } : { body: { elements: [] } }));
    await expect(run('import venues')).rejects.toThrow('1 of 250');
    await t.restart();
    source.answer(() => ({ body: { elements: [way(1, 0)] } }));
    expect(await run('import venues')).toMatch(/Resuming after 249.*Austria: 1 venue.*holds 1 venue/s);
    expect(source.requests.map(isAustria)).toEqual([true]);
  });
});

describe('feeds', () => {
  const slot = (id: string, modified: number, hour: number, facts = {}) => ({
    id,
    modified,
    state: 'updated',
    data: {
      '@type': 'Slot',
      facilityUse: 'https://example.org/uses/1/courts/2',
      startDate: `2027-05-01T${hour}:00:00Z`,
      duration: 'PT1H',
      ...facts,
    },
  });
  const serve = (pages) => source.answer(({ path }) => ({ body: pages[path] ?? { next: source.url + path, items: [] } }));
  const slots = async () => (await lena.call('GET /venues/:id', { params: { id: 'club' } })).slots;
  const statuses = async () => (await slots()).map(({ status }) => status);
  const after = (milliseconds: number) => (t.clock.advance(milliseconds), t.runJobs());
  const attach = (options = {}) => run('feed add', { venue: 'Club', url: `${source.url}/1`, ...options });

  beforeEach(async () => {
    t.clock.set('2027-05-01T05:00Z');
    await writeVenues(t.db, [{ id: 'club', name: 'Club', source: 'csv', ...VIENNA }]);
  });

  test('OpenActive pages are followed to their end, and later from there', async () => {
    const elsewhere = slot('e', 4, 15, { remainingUses: 1, facilityUse: 'https://example.org/uses/10' });
    serve({
      '/1': {
        next: `${source.url}/2`,
        items: [slot('a', 1, 10, { remainingUses: 1 }), slot('b', 10, 11, { remainingUses: 1 }), slot('c', 3, 12)],
      },
      '/2': { next: `${source.url}/3`, items: [] },
      '/3': { next: `${source.url}/4`, items: [slot('a', 5, 10, { remainingUses: 0 }), slot('b', 9, 11, { remainingUses: 0 }), elsewhere] },
    });
    await attach({ facility: 'https://example.org/uses/1' });
    expect(await statuses()).toEqual(['taken', 'free', 'unknown']);
    expect((await slots())[0]).toMatchObject({ courtLabel: '2', end: '2027-05-01T11:00:00.000Z' });
    expect(await find({ free: true })).toMatchObject([{ nextFree: { start: '2027-05-01T11:00:00.000Z' } }]);

    serve({ '/4': { next: `${source.url}/5`, items: [{ id: 'b', modified: 11, state: 'deleted' }] } });
    await after(11 * MINUTE);
    expect(source.requests.map(({ path }) => path)).toEqual(['/4', '/5']);
    expect([await statuses(), await find({ free: true })]).toEqual([['taken', 'unknown'], []]);
  });

  test('a failing feed keeps its slots, waits after a 503 and stops after a 410', async () => {
    source.answer(() => ({ body: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR' }));
    expect(await attach({ court: 'Centre', hours: '10-12' })).toContain('14 slots');
    const before = await slots();
    for (const reply of [{ body: '' }, { status: 429 }, { status: 503 }]) {
      source.answer(() => reply);
      await after(11 * MINUTE);
      expect([source.requests.length, await slots()]).toEqual([1, before]);
    }
    source.answer(() => ({ status: 410 }));
    await after(HOUR);
    expect(source.requests).toHaveLength(0);
    await after(HOUR);
    await after(DAY);
    expect(source.requests).toHaveLength(1);
    expect([new Set(await statuses()), await find({ free: true })]).toEqual([new Set(['unknown']), []]);
    expect(await run('feed list')).toMatch(/stopped.*status 410/);
    expect(await run('feed remove', { venue: 'club' })).toBe('Removed 1 feed.');
  });

  test('a CSV file attaches a calendar for each court', async () => {
    source.answer(() => ({ body: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR' }));
    await importFile(`name,lat,lng,feedUrl\nClub,48.2,16.37,${source.url}/a\nClub,48.2,16.37,${source.url}/b`);
    expect(new Set((await slots()).map(({ courtLabel }) => courtLabel))).toEqual(new Set(['1', '2']));
  });

  test('a feed cannot send the server to another host', async () => {
    const other = await startLoopbackSource();
    serve({ '/1': { next: other.url, items: [] } });
    await expect(attach()).rejects.toThrow('another host');
    expect(other.requests).toEqual([]);
    other.close();
  });
});
