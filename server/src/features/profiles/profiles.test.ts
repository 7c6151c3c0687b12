import { MAX_PHOTO_BYTES } from '@padel/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { playMatch } from '../../../test/matches';
import { users } from '../../db/schema';

const t = await serverForFile();
const lena = await t.signUp('Lena Berger', { username: 'lena_b' });

describe('search', async () => {
  const names = {
    jcg: 'Juan Carlos García-López',
    soeren: 'Søren Weiß',
    lukasz9: 'ŁUKASZ O’Brien',
    olga: 'Ольга Петрова',
    ___: 'Underscores',
  };
  const createdAt = t.clock.now();
  await t.db.insert(users).values(Object.entries(names).map(([username, displayName]) => ({ username, displayName, createdAt })));
  const found = async (q: string) => (await lena.call('GET /users', { query: { q } })).items.map((user) => user.username);

  test.each([
    ['@LENA_B', 'lena_b'],
    ['  berg ', 'lena_b'],
    ['berger l', 'lena_b'],
    ['garcia', 'jcg'],
    ['juan LÓP', 'jcg'],
    ['soren weiss', 'soeren'],
    ['lukasz obr', 'lukasz9'],
    ["o'brien", 'lukasz9'],
    ['ПЕТР', 'olga'],
    ['___', '___'],
  ])('"%s" finds %s', async (q, username) => expect(await found(q)).toEqual([username]));

  test.each(['', '@', '%', '_', "' | !x:* \\", 'ａ＼＇', 'example.org', lena.email, 'lena garcia'])('"%s" finds nobody', async (q) =>
    expect(await found(q)).toEqual([]),
  );

  test('among many of one name, the exact username comes first and friends next, and pages do not repeat', async () => {
    const crowd = Array.from({ length: 200 }, (_, index) => ({ username: `max_${index}`, displayName: 'Max', createdAt }));
    await t.db.insert(users).values(crowd);
    await t.befriend(lena, await t.signUp('Maximilian', { username: 'zorro' }));
    await t.signUp('Someone', { username: 'max' });
    const first = await lena.call('GET /users', { query: { q: 'Max' } });
    const second = await lena.call('GET /users', { query: { q: 'Max', cursor: first.nextCursor! } });
    expect(first.items.slice(0, 2)).toMatchObject([{ username: 'max' }, { username: 'zorro', relation: 'friend' }]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  });
});

test('a stranger sees name, level and mutual friends; matches and the record are for friends', async () => {
  const [max, ana, tom] = [await t.signUp('Max'), await t.signUp('Ana'), await t.signUp('Tom')];
  await t.befriend(max, ana);
  await t.befriend(max, tom);
  await t.befriend(max, lena);
  const alone = await playMatch(max, [max, 'B', 'C', 'D']);
  const withTom = await playMatch(max, [max, tom, 'C', 'D']);
  await max.call('PUT /matches/:id/note', { params: alone, body: { note: 'private' } });

  const seen = await ana.call('GET /users/:id', { params: tom });
  expect(seen).toMatchObject({ level: 2, relation: 'none', record: null, mutualFriends: { count: 1, some: [{ id: max.id }] } });
  expect(JSON.stringify(seen)).not.toMatch(/example\.org|country/);
  expect((await ana.attempt('GET /users/:id/matches', { params: tom })).status).toBe(404);

  const matchesOfMax = async () => (await ana.call('GET /users/:id/matches', { params: max })).items;
  expect(await matchesOfMax()).toMatchObject([withTom, alone].map(({ id }) => ({ id, note: null })));
  await tom.call('PUT /blocks/:userId', { params: { userId: ana.id } });
  expect(await matchesOfMax()).toMatchObject([{ id: alone.id }]);
});

describe('photo', () => {
  const upload = (bytes: Buffer) => lena.attempt('PUT /me/avatar', { body: { image: bytes.toString('base64') } });
  const current = async () => (await lena.call('GET /me')).avatarUrl;
  const canvas = () => sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'green' } });

  test('it is shrunk and loses its location, and an old address stops working', async () => {
    const original = await canvas()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 12/1 30/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    await upload(original);
    const address = `${t.url}${await current()}`;
    const stored = await sharp(await (await fetch(address)).arrayBuffer()).metadata();
    expect([stored.width, stored.height, stored.exif, stored.xmp]).toEqual([320, 320, undefined, undefined]);

    await lena.call('DELETE /me/avatar');
    expect([await current(), (await fetch(address)).status]).toEqual([null, 404]);
  });

  test('what is no photo is refused, and the old photo stays', async () => {
    const photo = await canvas().png().toBuffer();
    await upload(photo);
    const before = await current();
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const bytes of [Buffer.from('text'), drawing, photo.subarray(0, 200)])
      expect((await upload(bytes)).error?.code).toBe('unreadable_photo');
    expect((await upload(Buffer.alloc(MAX_PHOTO_BYTES + 1000))).status).toBe(413);
    expect(await current()).toBe(before);
  });
});
